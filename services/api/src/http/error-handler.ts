import { STATUS_CODES } from 'node:http';
import { ApiError, ERROR_STATUSES, type ErrorReply } from '@nightdome/contracts';
import type { ErrorRequestHandler } from 'express';
import { MulterError } from 'multer';
import type { Logger } from 'pino';
import { isDiskFullError } from '../modules/media/disk-space.ts';

/** Express and its middleware mark a fault of the request with `status`. */
type HttpError = Error & { status?: number; type?: string };

function convertToApiError(error: HttpError): ApiError {
  if (error instanceof ApiError) return error;
  if (isDiskFullError(error)) return new ApiError('STORAGE_FULL', "The server's disk is full");
  if (error instanceof MulterError) {
    const isTooLarge = error.code === 'LIMIT_FILE_SIZE' || error.code === 'LIMIT_FIELD_VALUE';
    return new ApiError(isTooLarge ? 'PAYLOAD_TOO_LARGE' : 'VALIDATION_FAILED', error.message);
  }
  if (error.type === 'entity.parse.failed') {
    return new ApiError('VALIDATION_FAILED', 'The request body is not a JSON object');
  }
  const { status = 500 } = error;
  const message = STATUS_CODES[status] ?? '';
  if (status === 404) return new ApiError('NOT_FOUND', message);
  if (status === 413) return new ApiError('PAYLOAD_TOO_LARGE', message);
  return new ApiError(status < 500 ? 'VALIDATION_FAILED' : 'INTERNAL_ERROR', message);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: HttpError, request, response, _next) => {
    const { code, message, details } = convertToApiError(error);
    const status = error.status ?? ERROR_STATUSES[code];
    if (status >= 500) logger.error({ err: error, path: request.path }, 'Request failed');
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const reply: ErrorReply = { error: { code, message, details } };
    response.status(status).type('json').set('Cache-Control', 'no-store').json(reply);
  };
}
