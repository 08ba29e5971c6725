import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { sharedStyles } from '../../components/sharedStyles';
import { getItem } from '../../domain/core/arrays';
import { createVisitAction } from '../../domain/engines/darts/dartsActions';
import type { DartsRules } from '../../domain/engines/darts/dartsRules';
import { isCheckout } from '../../domain/engines/darts/dartsScoring';
import type { DartsState } from '../../domain/engines/darts/dartsState';
import { getSideNames } from '../../domain/match/match';
import { colors, darkColors, fontSizes, radii, sizes } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { useControlCommands } from '../ControlContext';
import type { PanelProps } from '../controlDef';
import { ActionButton } from '../parts/ActionButton';
import { ButtonRow } from '../parts/ButtonRow';
import { ControlButton } from '../parts/ControlButton';

const MAX_DIGIT_COUNT = 3;
/** Each row of digits has one of the most frequent visit totals at either end. */
const KEY_ROWS = [
  { leftTotal: 26, digits: [1, 2, 3], rightTotal: 60 },
  { leftTotal: 41, digits: [4, 5, 6], rightTotal: 85 },
  { leftTotal: 45, digits: [7, 8, 9], rightTotal: 100 },
];
const SHORT_CHECKOUT_DART_COUNTS = [1, 2];

/** A number pad for the total of a visit. */
export function VisitKeypad({ session }: PanelProps<DartsRules, DartsState>): ReactElement {
  const { translate } = useTranslator();
  const { dispatchAction } = useControlCommands();
  const [typedText, setTypedText] = useState('');
  const { state, rules } = session;
  const { throwerIndex } = state;
  const side = getItem(getSideNames(session.match), throwerIndex);
  const typedTotal = Number(typedText);
  const isEmpty = typedText === '';
  const clearText = (): void => setTypedText('');

  /** A refused total is cleared too: its reason names it. */
  function submitTotal(dartCount?: number): void {
    if (!isEmpty) dispatchAction(createVisitAction(throwerIndex, typedTotal, dartCount));
    clearText();
  }

  function renderDigit(digit: number): ReactElement {
    return (
      <ControlButton
        key={digit}
        label={String(digit)}
        accessibilityLabel={String(digit)}
        fontSize={fontSizes.display}
        onPress={() => setTypedText((text) => String(Number(text + digit)).slice(0, MAX_DIGIT_COUNT))}
        testID={`digit-button-${digit}`}
      />
    );
  }

  function renderTotal(
    total: number,
    label = String(total),
    fontSize: number = fontSizes.heading,
  ): ReactElement {
    return (
      <ActionButton
        variant="scoring"
        action={createVisitAction(throwerIndex, total)}
        label={label}
        fontSize={fontSize}
        accessibilityLabel={translate('darts.control.scoreFor', { score: label, side })}
        onLogged={clearText}
        testID={`score-button-${throwerIndex}-${total}`}
      />
    );
  }

  return (
    <>
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        <View style={[styles.display, sharedStyles.centered]}>
          <AppText
            variant={isEmpty ? 'large' : 'display'}
            color={isEmpty ? darkColors.muted : colors.white}
            allowFontScaling={false}
            aria-live="polite"
            testID="visit-total"
          >
            {isEmpty ? translate('darts.correction.visit') : typedText}
          </AppText>
        </View>
        {SHORT_CHECKOUT_DART_COUNTS.filter((count) => isCheckout(state, typedTotal, count, rules)).map(
          (count) => (
            <ControlButton
              key={count}
              variant="scoring"
              label={translate('darts.control.inDarts', { count })}
              accessibilityLabel={translate('darts.control.inDarts', { count })}
              fontSize={fontSizes.body}
              onPress={() => submitTotal(count)}
              testID={`checkout-button-${count}`}
            />
          ),
        )}
        <ControlButton
          variant="light"
          label={translate('darts.control.enter')}
          accessibilityLabel={translate('darts.control.enter')}
          flex={1.4}
          isUnavailable={isEmpty}
          onPress={() => submitTotal()}
          testID="enter-visit-button"
        />
      </ButtonRow>
      {KEY_ROWS.map(({ leftTotal, digits, rightTotal }) => (
        <ButtonRow key={leftTotal} flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
          {renderTotal(leftTotal)}
          {digits.map(renderDigit)}
          {renderTotal(rightTotal)}
        </ButtonRow>
      ))}
      <ButtonRow flex={1} minHeight={sizes.scoringTarget} isLeftToRight>
        {renderTotal(0, translate('darts.control.noScore'), fontSizes.body)}
        <ActionButton
          action={{ type: 'bust', sideIndex: throwerIndex }}
          label={translate('darts.correction.bust')}
          accessibilityLabel={translate('darts.control.scoreFor', {
            score: translate('darts.correction.bust'),
            side,
          })}
          onLogged={clearText}
          testID="bust-button"
        />
        {renderDigit(0)}
        <ControlButton
          icon="backspace-outline"
          accessibilityLabel={translate('darts.control.deleteDigit')}
          onPress={() => setTypedText((text) => text.slice(0, -1))}
          testID="delete-digit-button"
        />
        {renderTotal(140)}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  display: { flex: 2.1, borderRadius: radii.scoring, backgroundColor: darkColors.page },
});
