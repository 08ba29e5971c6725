import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import { AppText } from './AppText';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { IconButton } from './IconButton';
import { useKeyboardInset } from './KeyboardInsetProvider';
import { ModalLayer } from './ModalHost';
import { sharedStyles } from './sharedStyles';
import { useBackButton } from './useBackButton';

const MAX_WIDTH = 480;

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Buttons, each with `style={sharedStyles.fill}`, in a row below the content. */
  actions?: ReactNode;
  testID?: string;
}

/** Open while mounted. It sits at the bottom, within reach of the thumb and clear of the board. */
export function DialogFrame({ title, onClose, children, actions, testID }: DialogFrameProps): ReactElement {
  const { translate } = useTranslator();
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  useBackButton(onClose);
  // A focused field of the covered screen would keep receiving keystrokes.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <ModalLayer>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onClose}
        style={styles.backdrop}
        testID="modal-backdrop"
      />
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.placement,
          { marginTop: insets.top, marginBottom: insets.bottom, paddingBottom: keyboardInset + spacing.sm },
        ]}
        testID="modal-wrapper"
      >
        <View role="dialog" aria-label={title} style={styles.card} testID={testID}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={sharedStyles.fill}
            >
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
          {actions ? (
            <View style={styles.actions}>
              <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{actions}</MaxFontScaleContext>
            </View>
          ) : null}
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: colors.backdrop },
  placement: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.sm,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_WIDTH,
    borderRadius: radii.scoring,
    backgroundColor: colors.card,
  },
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
