import express, { type Router } from 'express';
import type { Pool } from 'pg';
import { pingSchema } from '../../src/domain/core/ping';
import { describeError } from '../errors';
import { storePing } from '../pings';

const MAX_BODY_BYTES = 1024;

export function createPingRoute(pool: Pool): Router {
  // An outage is logged once. A line for each request would record when each ping arrived.
  let isOutageLogged = false;
  const parseBody = express.json({ limit: MAX_BODY_BYTES, inflate: false });

  return express.Router().post('/v1/ping', parseBody, async (request, response) => {
    const { data: ping } = pingSchema.safeParse(request.body);
    if (!ping) {
      response.sendStatus(400);
      return;
    }
    try {
      await storePing(pool, ping);
      isOutageLogged = false;
      response.sendStatus(204);
    } catch (error) {
      if (!isOutageLogged) console.error(`Cannot store pings: ${describeError(error)}`);
      isOutageLogged = true;
      response.sendStatus(503);
    }
  });
}
