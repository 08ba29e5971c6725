import type { ReactElement } from 'react';
import { Chip } from '../../components/Chip';
import { ChipRow } from '../../components/ChipRow';
import { useIsFontLarge } from '../../components/fontScale';
import { IconButton } from '../../components/IconButton';
import { isSettled, type Round } from '../../domain/competitions/fixture';
import { colors } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';

/** The row starts just before the selected round, so that it is in view without scrolling. */
const EARLIER_TAB_COUNT = 1;
const MAX_TAB_COUNT = 40;

interface RoundTabsProps {
  rounds: readonly Round[];
  selectedIndex: number;
  onSelect: (roundIndex: number) => void;
}

/** A chip for each round from the one before the selected round. A finished round has a tick. */
export function RoundTabs({ rounds, selectedIndex, onSelect }: RoundTabsProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const firstIndex = Math.max(0, selectedIndex - (useIsFontLarge() ? 0 : EARLIER_TAB_COUNT));
  return (
    <ChipRow key={firstIndex}>
      {firstIndex > 0 && (
        <IconButton
          icon="chevron-left"
          color={colors.primary}
          accessibilityLabel={translate('competitions.earlierRounds')}
          onPress={() => onSelect(firstIndex - 1)}
          testID="earlier-rounds-button"
        />
      )}
      {rounds.slice(firstIndex, firstIndex + MAX_TAB_COUNT).map((round, offset) => (
        <Chip
          key={firstIndex + offset}
          label={translateLabel(round.label)}
          icon={round.fixtures.every(isSettled) ? 'check' : undefined}
          isSelected={firstIndex + offset === selectedIndex}
          onPress={() => onSelect(firstIndex + offset)}
          testID={`round-tab-${firstIndex + offset}`}
        />
      ))}
    </ChipRow>
  );
}
