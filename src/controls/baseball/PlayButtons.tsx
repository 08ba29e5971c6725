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

interface PlayButtonsProps extends PanelProps<BaseballRules, BaseballState> {
  onShowOtherPlays: () => void;
}

/** The pitches, the frequent plays and the bases. */
export function PlayButtons({ session, onShowOtherPlays }: PlayButtonsProps): ReactElement {
  const { translate } = useTranslator();
  const { state, rules } = session;
  const sideIndex = getBattingSideIndex(state.halfIndex);
  const side = getItem(getSideNames(session.match), sideIndex);

  function renderPitch(pitch: Pitch, flex: number): ReactElement {
    const label = translate(`baseball.pitch.${pitch}`);
    const completedPlay = findPitchPlay(state, pitch, rules);
    return (
      <ActionButton
        variant="scoring"
        action={createPitchAction(state, pitch, rules)}
        label={label}
        caption={completedPlay ? translate(`baseball.play.${completedPlay}`) : undefined}
        accessibilityLabel={translate('baseball.control.playFor', { play: label, side })}
        flex={flex}
        testID={`pitch-button-${pitch}`}
      />
    );
  }

  function renderPlay(play: Play, overrides?: Partial<ActionButtonProps>): ReactElement {
    const label = translate(`baseball.play.${play}`);
    return (
      <ActionButton
        key={play}
        variant="scoring"
        action={createPlayAction(state, play, rules)}
        label={label}
        fontSize={fontSizes.display}
        accessibilityLabel={translate('baseball.control.playFor', { play: label, side })}
        testID={`play-button-${play}`}
        {...overrides}
      />
    );
  }

  return (
    <>
      <ButtonRow flex={1.7} minHeight={sizes.scoringTarget} isLeftToRight>
        {renderPitch('ball', 1.4)}
        {renderPitch('strike', 1.4)}
        {renderPitch('foul_ball', 1)}
      </ButtonRow>
      <ButtonRow flex={1.1} minHeight={sizes.scoringTarget} isLeftToRight>
        {renderPlay('out')}
        {renderPlay('run', {
          label: translate('baseball.control.addRun', { value: 1 }),
          testID: `score-button-${sideIndex}-1`,
        })}
      </ButtonRow>
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        {HITS.map(([play, label]) =>
          renderPlay(play, { label, caption: translate(`baseball.play.${play}`) }),
        )}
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
        {renderPlay('runnerOut', { variant: 'flat', fontSize: fontSizes.body, flex: 1.3 })}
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
