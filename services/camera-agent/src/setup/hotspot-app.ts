import { createHash, timingSafeEqual } from 'node:crypto';
import type { RequestListener } from 'node:http';
import {
  ApiError,
  ERROR_STATUSES,
  formatValidationError,
  hotspotRoutes,
  MINUTE_MS,
  type ErrorReply,
  type SetupRequest,
  type SetupStatus,
} from '@nightdome/contracts';
import cors from 'cors';
import express, { type ErrorRequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { z } from 'zod';

const MAX_BODY_BYTES = 8 * 1024;
const MAX_FAILED_REQUESTS_PER_MINUTE = 10;

export interface HotspotAppOptions {
  pairingCode: string;
  getStatus: () => SetupStatus;
  /** Called once the reply has been sent. */
  onSetupRequest: (request: SetupRequest) => void;
}

function computeDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** A parser's message can quote the body, which holds the Wi-Fi password, so it is discarded. */
const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { code, message } =
    error instanceof ApiError
      ? error
      : new ApiError('VALIDATION_FAILED', `Expected JSON of at most ${MAX_BODY_BYTES} bytes`);
  response.status(ERROR_STATUSES[code]).json({ error: { code, message } } satisfies ErrorReply);
};

export function createHotspotApp(options: HotspotAppOptions): RequestListener {
  function parseBody<Body extends { pairingCode: string }>(
    schema: z.ZodType<Body>,
    body: unknown,
  ): Body {
    const { data, error } = schema.safeParse(body);
    if (error) throw new ApiError('VALIDATION_FAILED', formatValidationError(error));
    if (!timingSafeEqual(computeDigest(data.pairingCode), computeDigest(options.pairingCode))) {
      throw new ApiError('PAIRING_CODE_INVALID', 'pairingCode does not match this camera');
    }
    return data;
  }

  const { getSetupStatus, submitSetup } = hotspotRoutes;
  const limitFailures = rateLimit({
    windowMs: MINUTE_MS,
    limit: MAX_FAILED_REQUESTS_PER_MINUTE,
    skipSuccessfulRequests: true,
    handler: (_request, _response, next) =>
      next(new ApiError('RATE_LIMITED', 'Too many failed requests; retry in a minute')),
  });
  return (
    express()
      .disable('x-powered-by')
      // The browser app may be served from any origin; the pairing code is the credential.
      .use(cors(), limitFailures, express.json({ limit: MAX_BODY_BYTES }))
      .post(getSetupStatus.path, (request, response) => {
        parseBody(getSetupStatus.body, request.body);
        response.json(options.getStatus());
      })
      .post(submitSetup.path, (request, response) => {
        const setupRequest = parseBody(submitSetup.body, request.body);
        response.status(204).end(() => options.onSetupRequest(setupRequest));
      })
      .use(sendError)
  );
}
