import { useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, spacing } from '../theme/tokens';
import { COMPACT_FONT_SCALE, MaxFontScaleContext } from './fontScale';
import { Header, type HeaderProps } from './Header';
import { useKeyboardInset } from './KeyboardInsetProvider';
import { ModalHost } from './ModalHost';
import { sharedStyles } from './sharedStyles';
import { SwipeBackContext } from './SwipeBackContext';

interface ScreenProps extends HeaderProps {
  children: ReactNode;
  /** False when `children` is a list that scrolls itself, with `sharedStyles.content` as its container style. */
  isScrollable?: boolean;
  /** Buttons pinned below the content, in a row. */
  footer?: ReactNode;
  testID?: string;
}

/** A management screen: the header, content clear of the keyboard and safe areas, and a host for dialogs. */
export function Screen({
  children,
  isScrollable = true,
  footer,
  testID,
  ...headerProps
}: ScreenProps): ReactElement {
  const navigation = useNavigation();
  const setSwipeBackEnabled = useCallback(
    (gestureEnabled: boolean) => navigation.setOptions({ gestureEnabled }),
    [navigation],
  );
  const insets = useSafeAreaInsets();
  const keyboardInset = useKeyboardInset();
  const sideInsets = { paddingHorizontal: Math.max(insets.left, insets.right) };
  return (
    <SwipeBackContext value={setSwipeBackEnabled}>
      <ModalHost>
        <View style={[styles.page, { paddingBottom: keyboardInset }]} testID={testID}>
          <Header {...headerProps} />
          <View style={[sharedStyles.fill, sideInsets, { paddingBottom: footer ? 0 : insets.bottom }]}>
            {isScrollable ? (
              <ScrollView contentContainerStyle={sharedStyles.content} keyboardShouldPersistTaps="handled">
                {children}
              </ScrollView>
            ) : (
              children
            )}
          </View>
          {footer ? (
            <View style={[styles.footer, sideInsets, { paddingBottom: insets.bottom }]}>
              <View style={[sharedStyles.content, styles.footerRow]}>
                <MaxFontScaleContext value={COMPACT_FONT_SCALE}>{footer}</MaxFontScaleContext>
              </View>
            </View>
          ) : null}
        </View>
      </ModalHost>
    </SwipeBackContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.border },
  footerRow: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.md },
});
