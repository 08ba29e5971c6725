import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { sharedStyles } from './sharedStyles';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, each with `style={sharedStyles.fill}`, in a row below the content. */
  actions?: ReactNode;
  /** False when a stray tap on the backdrop would lose typed text. */
  closesOnBackdrop?: boolean;
  testID?: string;
}

/** Open while mounted. It sits at the bottom, within reach of the thumb and clear of the board. */
export function Dialog({
  title,
  onClose,
  children,
  actions,
  closesOnBackdrop = true,
  testID,
}: DialogProps): ReactElement {
  const { translate } = useTranslator();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={sharedStyles.fill}>
          <Modal
            visible
            onDismiss={onClose}
            dismissable={closesOnBackdrop}
            dismissableBackButton
            overlayAccessibilityLabel={translate('common.close')}
            style={styles.placement}
            contentContainerStyle={styles.surface}
          >
            <View role="dialog" aria-label={title} style={styles.card} testID={testID}>
              <View style={styles.titleRow}>
                <AppText role="heading" variant="heading" style={sharedStyles.fill}>
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  color={colors.body}
                  accessibilityLabel={translate('common.close')}
                  onPress={onClose}
                  testID="dialog-close-button"
                />
              </View>
              <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
              {actions ? <View style={styles.actions}>{actions}</View> : null}
            </View>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  placement: { justifyContent: 'flex-end', padding: spacing.sm },
  surface: { width: '100%', maxWidth: 480, maxHeight: '100%', alignSelf: 'center' },
  card: { flexShrink: 1, borderRadius: radii.scoring, backgroundColor: colors.card },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.xs,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  actions: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
