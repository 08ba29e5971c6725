import { colors } from '../theme/tokens';

export const TONES = {
  accent: { color: colors.accentText, backgroundColor: colors.accentFill },
  neutral: { color: colors.body, backgroundColor: colors.inset },
  success: { color: colors.success, backgroundColor: colors.successFill },
  warning: { color: colors.warning, backgroundColor: colors.warningFill },
  danger: { color: colors.danger, backgroundColor: colors.dangerFill },
  live: { color: colors.white, backgroundColor: colors.success },
};

export type Tone = keyof typeof TONES;
