import * as z from 'zod';
import { BOARD_IDS } from './boardIds';

const commonFields = {
  installId: z.uuid(),
  appVersion: z.string().regex(/^\d{1,4}\.\d{1,4}\.\d{1,4}$/),
};

/** The body of `POST /v1/ping`, shared by the app and the server. */
export const pingSchema = z.discriminatedUnion('event', [
  z.strictObject({ ...commonFields, event: z.literal('app_open'), sportId: z.null() }),
  z.strictObject({ ...commonFields, event: z.literal('board_used'), sportId: z.enum(BOARD_IDS) }),
]);

export type Ping = z.infer<typeof pingSchema>;
