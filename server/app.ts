import express, { type ErrorRequestHandler, type Express } from 'express';
import { rateLimit } from 'express-rate-limit';
import type { Pool } from 'pg';
import type { Configuration } from './configuration';
import { createPingRoute } from './routes/pingRoute';

/** Replaces Express's default handler, which logs the error, and a parser's error quotes the request body. */
const sendErrorStatus: ErrorRequestHandler = (error: { status?: number }, _request, response, _next) => {
  response.sendStatus(error.status ?? 500);
};

export function createServerApp(pool: Pool, configuration: Configuration): Express {
  return express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', configuration.trustedProxyCount)
    .use(
      rateLimit({
        windowMs: 60_000,
        limit: configuration.rateLimitPerMinute,
        // This check would log a malformed client address.
        validate: { ip: false },
      }),
    )
    .use(createPingRoute(pool))
    .use(sendErrorStatus);
}
