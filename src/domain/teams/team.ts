import * as z from 'zod';
import {
  colorSchema,
  crestFileNameSchema,
  epochMsSchema,
  idSchema,
  nameSchema,
  shirtNumberSchema,
} from '../core/fieldSchemas';

export const teamSchema = z.object({
  id: idSchema,
  name: nameSchema,
  colorPrimary: colorSchema,
  colorSecondary: colorSchema,
  crestFileName: crestFileNameSchema.optional(),
  createdAt: epochMsSchema,
  updatedAt: epochMsSchema,
});

export const playerSchema = z.object({
  id: idSchema,
  /** Absent for an individual player. */
  teamId: idSchema.optional(),
  name: nameSchema,
  number: shirtNumberSchema.optional(),
});

export type Team = z.infer<typeof teamSchema>;
export type Player = z.infer<typeof playerSchema>;
