import type { ReactElement } from 'react';
import { getItem } from '../../domain/core/arrays';
import {
  createBaseAction,
  createPitchAction,
  createPlayAction,
  findPitchPlay,
  type Pitch,
} from '../../domain/engines/baseball/baseballActions';
import type { BaseballRules } from '../../domain/engines/baseball/baseballRules';
import { getBattingSideIndex, type BaseballState } from '../../domain/engines/baseball/baseballState';
import type { Play } from '../../domain/engines/baseball/plays';
import { getSideNames } from '../../domain/match/match';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton, type ActionButtonProps } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';

/** The scorebook's symbols. */
const HITS: readonly [play: Play, symbol: string][] = [
  ['single', '1B'],
  ['double', '2B'],
  ['triple', '3B'],
  ['homeRun', 'HR'],
];
/** From left to right as the board's diamond shows them. */
const BASES = [
  { baseIndex: 2, name: 'third' },
  { baseIndex: 1, name: 'second' },
  { baseIndex: 0, name: 'first' },
] as const;

type SessionProps = PanelProps<BaseballRules, BaseballState>;

/** Names the batting side after `play`. */
function useAccessibilityLabel(session: SessionProps['session'], play: string): string {
  const side = getItem(getSideNames(session.match), getBattingSideIndex(session.state.halfIndex));
  return useTranslator().translate('baseball.control.playFor', { play, side });
}

function PitchButton({ session, pitch, flex }: SessionProps & { pitch: Pitch; flex?: number }): ReactElement {
  const { translate } = useTranslator();
  const label = translate(`baseball.pitch.${pitch}`);
  const completedPlay = findPitchPlay(session.state, pitch, session.rules);
  return (
    <ActionButton
      variant="scoring"
      action={createPitchAction(session.state, pitch, session.rules)}
      label={label}
      caption={completedPlay ? translate(`baseball.play.${completedPlay}`) : undefined}
      accessibilityLabel={useAccessibilityLabel(session, label)}
      flex={flex}
      testID={`pitch-button-${pitch}`}
    />
  );
}

function PlayButton({
  session,
  play,
  ...overrides
}: SessionProps & { play: Play } & Partial<ActionButtonProps>): ReactElement {
  const label = useTranslator().translate(`baseball.play.${play}`);
  return (
    <ActionButton
      variant="scoring"
      action={createPlayAction(session.state, play, session.rules)}
      label={label}
      fontSize={fontSizes.display}
      accessibilityLabel={useAccessibilityLabel(session, label)}
      testID={`play-button-${play}`}
      {...overrides}
    />
  );
}

/** The pitches, the frequent plays and the bases. */
export function PlayButtons({
  session,
  onShowOtherPlays,
}: SessionProps & { onShowOtherPlays: () => void }): ReactElement {
  const { translate } = useTranslator();
  const { state } = session;
  const sideIndex = getBattingSideIndex(state.halfIndex);
  return (
    <>
      <ButtonRow flex={1.7} minHeight={sizes.scoringTarget} isLeftToRight>
        <PitchButton session={session} pitch="ball" flex={1.4} />
        <PitchButton session={session} pitch="strike" flex={1.4} />
        <PitchButton session={session} pitch="foul_ball" />
      </ButtonRow>
      <ButtonRow flex={1.1} minHeight={sizes.scoringTarget} isLeftToRight>
        <PlayButton session={session} play="out" />
        <PlayButton
          session={session}
          play="run"
          label={translate('baseball.control.addRun', { value: 1 })}
          testID={`score-button-${sideIndex}-1`}
        />
      </ButtonRow>
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        {HITS.map(([play, label]) => (
          <PlayButton
            key={play}
            session={session}
            play={play}
            label={label}
            caption={translate(`baseball.play.${play}`)}
          />
        ))}
      </ButtonRow>
      <ButtonRow flex={0.8} minHeight={sizes.scoringTarget} isLeftToRight>
        {BASES.map(({ baseIndex, name }) => (
          <ActionButton
            key={name}
            action={createBaseAction(state, baseIndex)}
            icon={state.bases[baseIndex] ? 'rhombus' : 'rhombus-outline'}
            caption={translate(`baseball.base.${name}`)}
            accessibilityLabel={translate('baseball.event.baseOccupied', { number: baseIndex + 1 })}
            isSelected={state.bases[baseIndex]}
            testID={`base-button-${name}`}
          />
        ))}
        <PlayButton session={session} play="runnerOut" variant="flat" fontSize={fontSizes.body} flex={1.3} />
        <ControlButton
          label={translate('baseball.control.otherPlays')}
          accessibilityLabel={translate('baseball.control.otherPlays')}
          flex={1.3}
          onPress={onShowOtherPlays}
          testID="other-plays-button"
        />
      </ButtonRow>
    </>
  );
}
