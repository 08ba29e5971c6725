import * as z from 'zod';
import { SPORT_IDS } from '../core/boardIds';
import { epochMsSchema, idSchema, nameSchema } from '../core/fieldSchemas';
import { getSport } from './catalog';

/** Rules that the user saved under a name. */
export const rulePresetSchema = z
  .object({
    id: idSchema,
    sportId: z.enum(SPORT_IDS),
    name: nameSchema,
    rules: z.record(z.string(), z.unknown()),
    createdAt: epochMsSchema,
  })
  .refine((preset) => getSport(preset.sportId).engine.rulesSchema.safeParse(preset.rules).success, {
    path: ['rules'],
    message: 'rules do not match the schema of sportId',
  });

export type RulePreset = z.infer<typeof rulePresetSchema>;
