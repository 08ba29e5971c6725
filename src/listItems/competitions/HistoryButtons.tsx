import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { sharedStyles } from '../../components/sharedStyles';
import type { CompetitionState } from '../../domain/competitions/competitionState';
import type { EntryAction } from '../../domain/competitions/entry';
import { findRedoStep, findUndoStep } from '../../domain/competitions/entryLog';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatEntry } from '../../translations/competitionText';
import { useTranslator } from '../../translations/TranslatorContext';

interface HistoryButtonsProps {
  state: CompetitionState;
  onRecord: (action: EntryAction) => void;
}

/** Undo, which names the entry that it takes back, and Redo while there is something to redo. */
export function HistoryButtons({ state, onRecord }: HistoryButtonsProps): ReactElement {
  const translator = useTranslator();
  const { translate } = translator;
  const undoStep = findUndoStep(state.competition);
  const redoStep = findRedoStep(state.competition);
  return (
    <>
      <Pressable
        role="button"
        disabled={!undoStep}
        onPress={() => undoStep && onRecord(undoStep.action)}
        style={({ pressed }) => [
          sharedStyles.row,
          styles.undoButton,
          pressed && sharedStyles.pressed,
          !undoStep && sharedStyles.disabled,
        ]}
        testID="undo-entry-button"
      >
        <Icon name="undo" color={colors.primary} />
        <View style={styles.texts}>
          <AppText variant="label" color={colors.primary} numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {translate('control.undo')}
          </AppText>
          {undoStep && (
            <AppText variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.caption}>
              {formatEntry(state, undoStep.target, translator)}
            </AppText>
          )}
        </View>
      </Pressable>
      {redoStep && (
        <IconButton
          icon="redo"
          color={colors.primary}
          isOutlined
          accessibilityLabel={translate('control.redoEvent', {
            event: formatEntry(state, redoStep.target, translator),
          })}
          onPress={() => onRecord(redoStep.action)}
          testID="redo-entry-button"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  undoButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.primaryBorder,
  },
  texts: { flex: 1, alignItems: 'flex-start' },
  caption: { maxWidth: '100%' },
});
