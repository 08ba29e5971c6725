import * as z from 'zod';
import { idSchema } from '../domain/core/fieldSchemas';
import { DEFAULT_THEME } from '../theme/boardThemes';

export const SETTINGS_KEY = 'settings';

export const settingsSchema = z.object({
  language: z.enum(['he', 'en', 'system']),
  defaultThemeId: idSchema,
  sevenSegment: z.boolean(),
  sound: z.boolean(),
  /** A tap on either half of the fullscreen board scores for that side. */
  tapToScore: z.boolean(),
  /** The scoring columns swap when the sides change ends. */
  followEnds: z.boolean(),
  usageStatsOn: z.boolean(),
  /** Random, and used only in usage statistics. */
  installId: z.uuid(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(installId: string): Settings {
  return {
    language: 'system',
    defaultThemeId: DEFAULT_THEME.id,
    sevenSegment: true,
    sound: true,
    tapToScore: false,
    followEnds: false,
    usageStatsOn: true,
    installId,
  };
}
