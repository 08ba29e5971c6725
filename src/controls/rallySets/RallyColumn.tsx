import type { ReactElement } from 'react';
import type { Label } from '../../domain/core/label';
import { getOpponentIndex } from '../../domain/core/sides';
import { createRallyAction } from '../../domain/engines/rallySets/actions';
import { getServeLabels, getStakeLabel } from '../../domain/engines/rallySets/announcements';
import { hasTwoServers, type RallyRules } from '../../domain/engines/rallySets/rules';
import {
  canScore,
  getRemainingTimeoutCount,
  isMatchDecided,
  isTossDue,
  type RallyState,
} from '../../domain/engines/rallySets/state';
import { getSideNames } from '../../domain/match/match';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { FirstServerButton } from '../sets/FirstServerButton';
import { PointButton } from '../sets/PointButton';

type RallyColumnProps = PanelProps<RallyRules, RallyState> & { sideIndex: number; sideName: string };

/** What a rally does for a receiver who cannot score, or null when it scores a point. */
function getServeOutcome(state: RallyState, sideIndex: number, rules: RallyRules): Label | null {
  if (canScore(state, sideIndex, rules) || isMatchDecided(state.setWinCounts, rules)) return null;
  const hasSecondServer = hasTwoServers(rules) && state.serve.serverNumber === 1;
  return { key: `rallySets.call.${hasSecondServer ? 'secondServer' : 'sideOut'}` };
}

/** The answers to this side's appeal, other than a let: a stroke wins it the rally, and no let loses it. */
function AppealButtons({ session: { state, rules }, sideIndex, sideName }: RallyColumnProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <>
      <ActionButton
        action={createRallyAction(state, sideIndex, rules, 'stroke')}
        label={translate('rallySets.control.stroke')}
        accessibilityLabel={translate('rallySets.control.strokeFor', { name: sideName })}
        testID={`stroke-button-${sideIndex}`}
      />
      <ActionButton
        action={createRallyAction(state, getOpponentIndex(sideIndex), rules, 'noLet')}
        label={translate('rallySets.control.noLet')}
        accessibilityLabel={translate('rallySets.control.noLetFor', { name: sideName })}
        testID={`no-let-button-${sideIndex}`}
      />
    </>
  );
}

export function RallyColumn(props: RallyColumnProps): ReactElement {
  const { session, sideIndex, sideName } = props;
  const { state, rules } = session;
  const { translate } = useTranslator();
  const isServing = state.serve.sideIndex === sideIndex;
  const hasAppeals = rules.replayCalls === 'letAndStroke';
  const remaining = getRemainingTimeoutCount(state, sideIndex, rules);
  return (
    <>
      {isTossDue(state, rules) && (
        <FirstServerButton sideIndex={sideIndex} sideName={sideName} isServing={isServing} />
      )}
      <PointButton
        action={createRallyAction(state, sideIndex, rules)}
        sideName={sideName}
        outcome={getServeOutcome(state, sideIndex, rules)}
        stake={getStakeLabel(state, sideIndex, rules)}
        serveLabels={getServeLabels(state, rules, getSideNames(session.match))}
        isServing={isServing}
      />
      {(hasAppeals || rules.timeoutCount > 0) && (
        <ButtonRow>
          {hasAppeals && <AppealButtons {...props} />}
          {rules.timeoutCount > 0 && (
            <ActionButton
              action={{ type: 'timeout', sideIndex }}
              label={translate('rallySets.control.timeout', { remaining })}
              accessibilityLabel={translate('rallySets.control.timeoutFor', { name: sideName, remaining })}
              testID={`timeout-button-${sideIndex}`}
            />
          )}
        </ButtonRow>
      )}
    </>
  );
}
