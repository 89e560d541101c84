import { z } from 'zod';

/** Every error code with its HTTP status. The app translates the code. */
export const ERROR_STATUSES = {
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  SIGNATURE_INVALID: 403,
  NOT_FOUND: 404,
  PAYLOAD_TOO_LARGE: 413,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  SERVER_BUSY: 503,
  STORAGE_FULL: 507,

  CODE_INVALID: 400,
  CODE_EXPIRED: 400,
  MAIL_DELIVERY_FAILED: 502,

  CAMERA_LIMIT_REACHED: 409,
  CAMERA_KIND_UNSUPPORTED: 409,
  NOT_AN_IMAGE: 422,
  IMAGE_CORRUPT: 422,
  IMAGE_TOO_LARGE: 422,
  IMAGE_TIME_INVALID: 422,
  ADDRESS_NOT_ALLOWED: 422,
  SOURCE_UNREACHABLE: 422,
  SOURCE_NOT_FOUND: 422,
  SOURCE_LOGIN_REQUIRED: 422,
  CERTIFICATE_UNTRUSTED: 422,

  PAIRING_CODE_INVALID: 403,
  ENROLLMENT_TOKEN_INVALID: 403,
  SETTINGS_VERSION_CONFLICT: 409,

  EVENT_HAS_NO_TRACK: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

/** Values that the app needs to explain or resolve the error, such as `fingerprint`. */
const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorReplySchema = z.object({
  error: z.object({
    code: errorCodeSchema,
    message: z.string(),
    details: errorDetailsSchema.optional(),
  }),
});
export type ErrorReply = z.infer<typeof errorReplySchema>;

/** An expected failure whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails | undefined;

  constructor(code: ErrorCode, message: string, details?: ErrorDetails) {
    super(message);
    this.code = code;
    this.details = details;
  }
}

/** Lists each issue of `error` as `path: message` on one line. */
export function formatValidationError(error: z.ZodError): string {
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
