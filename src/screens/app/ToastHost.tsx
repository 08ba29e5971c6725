import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { COMPACT_FONT_SCALE } from '../../components/fontScale';
import { Icon } from '../../components/Icon';
import { sharedStyles } from '../../components/sharedStyles';
import { useAppStore } from '../../stores/StoresContext';
import { colors, darkColors, radii, sizes, spacing } from '../../theme/tokens';

const TOAST_DURATION_MS = 3500;
const LOOKS = {
  neutral: { icon: 'information', backgroundColor: darkColors.button },
  success: { icon: 'check-circle', backgroundColor: colors.success },
  danger: { icon: 'alert-circle', backgroundColor: colors.danger },
} as const;

/** Shows the toast over the header, where it covers neither the score nor a scoring button, and lets touches through. */
export function ToastHost(): ReactElement | null {
  const { toast, hideToast } = useAppStore('toast', (state) => state);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { icon, backgroundColor } = LOOKS[toast.tone];
  return (
    <View style={[styles.placement, { top: insets.top + spacing.xs }]}>
      <View role="alert" style={[sharedStyles.row, styles.toast, { backgroundColor }]} testID="toast">
        <Icon name={icon} color={colors.white} />
        <AppText
          variant="label"
          color={colors.white}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={sharedStyles.fill}
        >
          {toast.message}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  placement: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.content,
    minHeight: 48,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.scoring,
    borderColor: darkColors.headerButtonBorder,
  },
});
