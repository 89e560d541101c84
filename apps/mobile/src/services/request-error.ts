import { errorReplySchema, type ErrorCode, type ErrorDetails } from '@nightdome/contracts';
import { t } from '../i18n/index.ts';

/** The server's error codes, and the failures that only the client can observe. */
export type RequestErrorCode =
  ErrorCode | 'NETWORK_UNREACHABLE' | 'REQUEST_TIMEOUT' | 'UNEXPECTED_RESPONSE';

/** Meaning of a status without an error body, as from a reverse proxy or a media download. */
const CODES_BY_STATUS: Partial<Record<number, RequestErrorCode>> = {
  404: 'NOT_FOUND',
  413: 'PAYLOAD_TOO_LARGE',
  429: 'RATE_LIMITED',
  500: 'INTERNAL_ERROR',
  502: 'NETWORK_UNREACHABLE',
  503: 'NETWORK_UNREACHABLE',
  504: 'REQUEST_TIMEOUT',
};

export class RequestError extends Error {
  override readonly name = 'RequestError';
  readonly code: RequestErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: RequestErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

export function createResponseError(status: number, body?: unknown): RequestError {
  const error = errorReplySchema.safeParse(body).data?.error;
  return error
    ? new RequestError(error.code, error.message, error.details)
    : new RequestError(CODES_BY_STATUS[status] ?? 'UNEXPECTED_RESPONSE', `HTTP status ${status}`);
}

export function hasErrorCode(error: unknown, ...codes: RequestErrorCode[]): boolean {
  return error instanceof RequestError && codes.includes(error.code);
}

export function translateError(error: unknown): string {
  return t(`errors.${error instanceof RequestError ? error.code : 'UNKNOWN'}`);
}
