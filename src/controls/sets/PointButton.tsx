import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import type { MatchAction } from '../../domain/core/events';
import type { Label } from '../../domain/core/label';
import { darkColors, spacing } from '../../theme/tokens';
import { useTranslator } from '../../translations/TranslatorContext';
import { ActionButton } from '../parts/ActionButton';

const POINT_FONT_SIZE = 52;
const OUTCOME_FONT_SIZE = 24;
const BLANK_LINE = '\u00A0';

interface PointButtonProps {
  action: MatchAction;
  sideName: string;
  /** Replaces "+1" for a rally that scores no point: "Side out". */
  outcome?: Label | null;
  /** What the point would win: "Set point". */
  stake: Label | null;
  /** The serve. The receiving side has blank lines instead, so that "+1" stays level when the serve changes. */
  serveLabels: readonly Label[];
  isServing: boolean;
}

/** The large button of a side that won the rally. */
export function PointButton({
  action,
  sideName,
  outcome,
  stake,
  serveLabels,
  isServing,
}: PointButtonProps): ReactElement {
  const { translate, translateLabel } = useTranslator();
  return (
    <ActionButton
      variant="scoring"
      action={action}
      label={outcome ? translateLabel(outcome) : '+1'}
      fontSize={outcome ? OUTCOME_FONT_SIZE : POINT_FONT_SIZE}
      accessibilityLabel={translate(outcome ? 'rallySets.control.rallyFor' : 'rallySets.control.pointFor', {
        name: sideName,
      })}
      testID={`score-button-${action.sideIndex}-1`}
    >
      {stake && (
        <AppText
          variant="label"
          color={darkColors.highlight}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.stake}
        >
          {translateLabel(stake)}
        </AppText>
      )}
      {serveLabels.map((label) => (
        <AppText
          key={label.key}
          variant="captionBold"
          color={darkColors.label}
          numberOfLines={1}
          allowFontScaling={false}
        >
          {isServing ? translateLabel(label) : BLANK_LINE}
        </AppText>
      ))}
    </ActionButton>
  );
}

// The stake is out of the flow, above "+1", so that both sides' labels stay level.
const styles = StyleSheet.create({ stake: { position: 'absolute', top: -spacing.md } });
