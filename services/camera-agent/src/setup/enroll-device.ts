import {
  ApiError,
  ERROR_STATUSES,
  SECOND_MS,
  type RouteOutput,
  type Routes,
} from '@nightdome/contracts';
import type { Logger } from 'pino';
import { createServerClient } from '../link/server-client.ts';
import { waitForTimeoutOrAbort } from '../timers.ts';
import type { EnrollmentRequest } from './network-supervisor.ts';

/** A board without a real-time clock fails TLS until NTP has answered, hence the retries. */
const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAY_MS = 5 * SECOND_MS;
const ATTEMPT_TIMEOUT_MS = 8 * SECOND_MS;

export type EnrollmentResult =
  | { failure: null; reply: RouteOutput<Routes['enrollDevice'], 'response'> }
  | { failure: 'enrollmentRejected' | 'serverUnreachable' };

export async function exchangeEnrollmentToken(
  { serverUrl, enrollmentToken, deviceId }: EnrollmentRequest & { deviceId: string },
  logger: Logger,
  signal: AbortSignal,
): Promise<EnrollmentResult> {
  const client = createServerClient({ serverUrl, signal });
  for (let attempt = 1; attempt <= MAX_ATTEMPT_COUNT && !signal.aborted; attempt++) {
    try {
      const body = { enrollmentToken, deviceId };
      const reply = await client.callRoute('enrollDevice', { body, timeoutMs: ATTEMPT_TIMEOUT_MS });
      return { failure: null, reply };
    } catch (error) {
      logger.warn({ err: error, attempt }, 'Enrollment failed');
      const isRefusal = error instanceof ApiError && ERROR_STATUSES[error.code] < 429;
      if (isRefusal) return { failure: 'enrollmentRejected' };
      await waitForTimeoutOrAbort(RETRY_DELAY_MS, signal);
    }
  }
  return { failure: 'serverUnreachable' };
}
