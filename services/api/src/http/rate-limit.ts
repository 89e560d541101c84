import { ApiError } from '@nightdome/contracts';
import type { Request, RequestHandler, Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** Allows `limit` requests in `windowMs` for each key from `getKey`, or else each client address. */
export function createRateLimiter(
  limit: number,
  windowMs: number,
  getKey?: (request: Request, response: Response) => string | undefined,
): RequestHandler {
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    keyGenerator: (request, response) =>
      getKey?.(request, response) ?? ipKeyGenerator(request.ip ?? ''),
    handler: (_request, _response, next) =>
      next(new ApiError('RATE_LIMITED', `More than ${limit} requests in ${windowMs / 1000} s`)),
  });
}
