import { type DestinationStream, type Logger, pino } from 'pino';

/** Libraries attach requests and credentials to their errors, so only these fields are logged. */
function serializeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLogger(level: string, destination: DestinationStream): Logger {
  return pino({ level, base: null, serializers: { err: serializeError } }, destination);
}
