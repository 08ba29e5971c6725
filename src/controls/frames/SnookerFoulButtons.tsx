import type { ReactElement } from 'react';
import { createRange } from '../../domain/core/arrays';
import {
  BLACK_VALUE,
  getBallOnValue,
  RED_VALUE,
  type SnookerRules,
  type SnookerState,
} from '../../domain/engines/frames/snookerState';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';

/** The striker's fouls, and the choices that the opponent has after one. */
export function SnookerFoulButtons({
  session: { rules, state },
  strikerName,
}: PanelProps<SnookerRules, SnookerState> & { strikerName: string }): ReactElement {
  const { translate } = useTranslator();
  const sideIndex = state.frame.strikerIndex;
  const foulValues = createRange(BLACK_VALUE - rules.minFoulPoints + 1).map(
    (index) => rules.minFoulPoints + index,
  );
  const freeBallAction = {
    type: 'score',
    sideIndex,
    value: getBallOnValue(state.frame) ?? RED_VALUE,
    detail: { isFreeBall: true },
  };
  const options = [
    {
      action: freeBallAction,
      label: translate('frames.control.freeBall', { value: freeBallAction.value }),
      testID: 'free-ball-button',
    },
    {
      action: { type: 'play_again' },
      label: translate('frames.event.playAgain'),
      testID: 'play-again-button',
    },
    {
      action: { type: 'balls_replaced' },
      label: translate('frames.control.replaceBalls'),
      testID: 'replace-balls-button',
    },
  ];
  return (
    <>
      <ButtonRow isLeftToRight>
        {foulValues.map((value) => (
          <ActionButton
            key={value}
            action={{ type: 'foul', sideIndex, value }}
            label={translate('frames.control.foul', { value })}
            accessibilityLabel={translate('frames.event.foul', { value, side: strikerName })}
            testID={`foul-button-${value}`}
          />
        ))}
      </ButtonRow>
      <ButtonRow>
        {options.map((option) => (
          <ActionButton {...option} key={option.testID} accessibilityLabel={option.label} />
        ))}
      </ButtonRow>
    </>
  );
}
