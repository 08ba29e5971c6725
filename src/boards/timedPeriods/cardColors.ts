import type { PenaltyType } from '../../domain/engines/timedPeriods/rules';
import { darkColors } from '../../theme/tokens';

/** The colour of each penalty that the referee shows as a card. */
export const CARD_COLORS: Partial<Record<PenaltyType['kind'], string>> = {
  greenCard: darkColors.greenCard,
  yellowCard: darkColors.yellowCard,
  redCard: darkColors.redCard,
};
