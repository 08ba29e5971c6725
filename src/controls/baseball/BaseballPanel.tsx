import { useState, type ReactElement } from 'react';
import { useResultText } from '../../boards/parts/useResultText';
import { createPlayAction } from '../../domain/engines/baseball/baseballActions';
import { getPeriodLabel } from '../../domain/engines/baseball/baseballLabels';
import type { BaseballRules } from '../../domain/engines/baseball/baseballRules';
import { getBattingSideIndex, type BaseballState } from '../../domain/engines/baseball/baseballState';
import type { Play } from '../../domain/engines/baseball/plays';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionTool } from '../parts/ActionTool';
import { ConfirmedActionTool } from '../parts/ConfirmedActionTool';
import { ControlToolbar } from '../parts/ControlToolbar';
import { PadMenu } from '../parts/PadMenu';
import { PadSummary } from '../parts/PadSummary';
import { TurnPad } from '../parts/TurnPad';
import { PlayButtons } from './PlayButtons';

const OTHER_PLAYS: readonly Play[] = [
  'walk',
  'hitByPitch',
  'strikeout',
  'doublePlay',
  'fieldersChoice',
  'sacrificeFly',
  'advancingOut',
  'reachedOnError',
  'runnersAdvance',
  'droppedThirdStrike',
  'triplePlay',
];

export function BaseballPanel({ session }: PanelProps<BaseballRules, BaseballState>): ReactElement {
  const { translate } = useTranslator();
  const [showsOtherPlays, setShowsOtherPlays] = useState(false);
  const { state, rules } = session;
  const resultText = useResultText(session);

  if (state.ending && resultText) {
    return (
      <>
        <ControlToolbar />
        <PadSummary icon="trophy" title={resultText} caption={translate(`baseball.ending.${state.ending}`)} />
      </>
    );
  }

  const sideIndex = getBattingSideIndex(state.halfIndex);
  const status = translate('baseball.control.status', {
    period: getPeriodLabel(state.halfIndex),
    pitches: { scores: [state.ballCount, state.strikeCount] },
    outs: state.outCount,
  });
  return (
    <>
      <ControlToolbar>
        <ActionTool
          icon="alpha-e-box-outline"
          label={translate('baseball.control.error')}
          action={createPlayAction(state, 'error', rules)}
          testID="play-button-error"
        />
        <ConfirmedActionTool
          title={translate('baseball.control.endHalfTitle')}
          message={translate('baseball.control.endHalfMessage')}
          icon="flag-outline"
          label={translate('baseball.control.endHalf')}
          action={{ type: 'period_end', sideIndex }}
          testID="end-period-button"
        />
      </ControlToolbar>
      <TurnPad sideIndex={sideIndex} icon="baseball-bat" status={status}>
        {showsOtherPlays ? (
          <PadMenu
            items={OTHER_PLAYS.map((play) => ({
              label: translate(`baseball.play.${play}`),
              action: createPlayAction(state, play, rules),
              testID: `play-button-${play}`,
            }))}
            columnCount={3}
            onClose={() => setShowsOtherPlays(false)}
          />
        ) : (
          <PlayButtons session={session} onShowOtherPlays={() => setShowsOtherPlays(true)} />
        )}
      </TurnPad>
    </>
  );
}
