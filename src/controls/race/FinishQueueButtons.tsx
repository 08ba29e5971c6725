import type { ReactElement } from 'react';
import type { RaceRules } from '../../domain/engines/race/raceRules';
import type { RaceState } from '../../domain/engines/race/raceState';
import { formatRaceTime } from '../../domain/engines/race/raceTime';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';

/** Takes a time as somebody crosses the line. The next tap on an entrant gets the oldest waiting time. */
export function FinishQueueButtons({
  session: { rules, state },
}: PanelProps<RaceRules, RaceState>): ReactElement {
  const { translate } = useTranslator();
  const [nextTimeMs] = state.queuedTimesMs;
  const caption =
    nextTimeMs === undefined
      ? translate('race.control.queueEmpty')
      : translate('race.control.queue', {
          waitingCount: state.queuedTimesMs.length,
          time: formatRaceTime(nextTimeMs, rules.precision),
        });
  const label = translate('race.control.takeTime');
  return (
    <ButtonRow isInset minHeight={sizes.scoringTarget + sizes.touchTarget / 2}>
      <ActionButton
        variant="gradient"
        flex={3.5}
        action={{ type: 'time_queued' }}
        icon="flag-checkered"
        label={label}
        caption={caption}
        fontSize={fontSizes.heading}
        accessibilityLabel={label}
        testID="take-time-button"
      />
      <ActionButton
        action={{ type: 'time_discarded' }}
        icon="delete-outline"
        caption={translate('race.control.discard')}
        accessibilityLabel={translate('race.control.discardLabel')}
        testID="discard-time-button"
      />
    </ButtonRow>
  );
}
