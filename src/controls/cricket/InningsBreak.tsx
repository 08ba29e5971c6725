import type { ReactElement } from 'react';
import { getInningsSummary, getResultSummary } from '../../domain/engines/cricket/cricketFigures';
import type { CricketRules } from '../../domain/engines/cricket/cricketRules';
import {
  getCurrentInnings,
  getTarget,
  isChasing,
  isMatchDecided,
  type CricketState,
} from '../../domain/engines/cricket/cricketState';
import { getSideNames } from '../../domain/match/match';
import { sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { PadSummary } from '../parts/PadSummary';

/** The target or result of a completed innings, and the button that starts the next one. */
export function InningsBreak({ session }: PanelProps<CricketRules, CricketState>): ReactElement {
  const { translate, translateLabel } = useTranslator();
  const { state, rules } = session;
  const sideNames = getSideNames(session.match);
  const title = getResultSummary(state, rules) ?? {
    key: 'cricket.board.target',
    params: { target: getTarget(state) },
  };
  const isDecided = isMatchDecided(state, rules);
  const startLabel = translate(
    isChasing(state) ? 'cricket.control.startSuperOver' : 'cricket.control.startChase',
  );
  return (
    <>
      <PadSummary
        icon={isDecided ? 'trophy' : 'cricket'}
        title={translateLabel(title, sideNames)}
        caption={translateLabel(getInningsSummary(getCurrentInnings(state), rules), sideNames)}
      />
      {!isDecided && (
        <ButtonRow isInset minHeight={sizes.scoringTarget}>
          <ActionButton
            variant="light"
            icon="play"
            action={{ type: 'period_start' }}
            label={startLabel}
            accessibilityLabel={startLabel}
            testID="start-period-button"
          />
        </ButtonRow>
      )}
    </>
  );
}
