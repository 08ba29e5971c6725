import type { ReactElement } from 'react';
import { SCORE_VALUES, type JudoRules, type JudoScore } from '../../domain/engines/judo/judoRules';
import { isBoutDrawn, type JudoState } from '../../domain/engines/judo/judoState';
import { fontSizes, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';

interface JudokaButtonsProps extends PanelProps<JudoRules, JudoState> {
  sideIndex: number;
  sideName: string;
}

/** Starts or ends the side's hold. Once a bout has ended level, it gives the side the decision instead. */
function HoldButton({
  session: { rules, state },
  sideIndex,
  sideName: side,
}: JudokaButtonsProps): ReactElement {
  const { translate } = useTranslator();
  if (isBoutDrawn(state, rules)) {
    return (
      <ActionButton
        action={{ type: 'decision', sideIndex }}
        icon="gavel"
        label={translate('judo.control.decision')}
        accessibilityLabel={translate('judo.event.decision', { side })}
        testID={`decision-button-${sideIndex}`}
      />
    );
  }
  const isHolding = state.hold?.sideIndex === sideIndex;
  return (
    <ActionButton
      action={{ type: isHolding ? 'hold_end' : 'hold_start', sideIndex }}
      icon={isHolding ? 'stop' : 'timer-outline'}
      label={translate(isHolding ? 'judo.control.endHold' : 'judo.board.hold')}
      accessibilityLabel={translate(isHolding ? 'judo.event.holdEnd' : 'judo.event.holdStart', { side })}
      fontSize={fontSizes.label}
      isSelected={isHolding}
      testID={`hold-button-${sideIndex}`}
    />
  );
}

function ScoreButton({
  score,
  sideIndex,
  sideName: side,
}: JudokaButtonsProps & { score: JudoScore }): ReactElement {
  const { translate } = useTranslator();
  const term = translate(`judo.term.${score}`);
  const value = SCORE_VALUES[score];
  return (
    <ActionButton
      variant="scoring"
      action={{ type: 'score', sideIndex, value }}
      label={term}
      fontSize={fontSizes.label}
      accessibilityLabel={translate('judo.event.call', { term, side })}
      testID={`score-button-${sideIndex}-${value}`}
    />
  );
}

export function JudokaButtons(props: JudokaButtonsProps): ReactElement {
  const { translate } = useTranslator();
  const { session, sideIndex, sideName: side } = props;
  const shidoTerm = translate('judo.term.shido');
  return (
    <>
      <ButtonRow flex={3} minHeight={sizes.scoringTarget}>
        <ScoreButton {...props} score="wazaAri" />
        {session.rules.hasYuko && <ScoreButton {...props} score="yuko" />}
      </ButtonRow>
      <ButtonRow flex={2} minHeight={sizes.scoringTarget}>
        <ScoreButton {...props} score="ippon" />
        <ActionButton
          action={{ type: 'foul', sideIndex, detail: { penalty: 'shido' } }}
          label={shidoTerm}
          fontSize={fontSizes.label}
          accessibilityLabel={translate('judo.event.call', { term: shidoTerm, side })}
          testID={`shido-button-${sideIndex}`}
        />
      </ButtonRow>
      <ButtonRow flex={2}>
        <HoldButton {...props} />
      </ButtonRow>
    </>
  );
}
