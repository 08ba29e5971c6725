import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DisplaySize } from '../adapters/adapters';
import { AppText } from '../components/AppText';
import { sharedStyles } from '../components/sharedStyles';
import { useBackButton } from '../components/useBackButton';
import { useStableCallback } from '../components/useStableCallback';
import { useWindowSize } from '../components/WindowSizeProvider';
import { colors, darkColors, radii, spacing } from '../theme/tokens';
import { useTranslator } from '../translations/TranslatorContext';
import type { AppNavigation } from './navigation';

const HINT_DURATION_MS = 2500;
const FADE_IN = FadeIn.duration(200);

interface FullscreenBoardProps {
  backgroundColor: string;
  renderBoard: (size: DisplaySize) => ReactNode;
  onExit: () => void;
  /** Receives 0 for a tap on the left half, or the top half when upright, and 1 for the other. */
  onTapHalf?: (halfIndex: number) => void;
  /** Drawn over the board. */
  children?: ReactNode;
}

/** Fills the phone with a board. A long press, or Android's back button, returns. */
export function FullscreenBoard({
  backgroundColor,
  renderBoard,
  onExit,
  onTapHalf,
  children,
}: FullscreenBoardProps): ReactElement {
  const { translate } = useTranslator();
  const navigation = useNavigation<AppNavigation>();
  const { width, height } = useWindowSize();
  const insets = useSafeAreaInsets();
  const [isHintShown, setIsHintShown] = useState(true);
  const exit = useStableCallback(onExit);

  // A field of the hidden screen may have the focus.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    navigation.setOptions({ navigationBarHidden: true, autoHideHomeIndicator: true });
    return () => navigation.setOptions({ navigationBarHidden: false, autoHideHomeIndicator: false });
  }, [navigation]);

  useBackButton(onExit);

  useEffect(() => {
    if (!isHintShown) return undefined;
    const timeoutId = setTimeout(() => setIsHintShown(false), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isHintShown]);

  const longPress = Gesture.LongPress().runOnJS(true).withTestId('fullscreen-long-press').onStart(exit);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId('fullscreen-tap')
    .onStart(({ x, y }) => {
      if (onTapHalf) onTapHalf(Number(width > height ? x > width / 2 : y > height / 2));
      else setIsHintShown(true);
    });

  // The board's own 5% margin covers that much of a notch.
  const getBoardLength = (length: number, inset: number): number =>
    Math.min(length, (length - 2 * inset) / 0.9);
  const boardSize = {
    width: getBoardLength(width, Math.max(insets.left, insets.right)),
    height: getBoardLength(height, Math.max(insets.top, insets.bottom)),
  };

  return (
    <Animated.View entering={FADE_IN} style={[sharedStyles.fill, { backgroundColor }]}>
      <StatusBar hidden />
      <GestureDetector gesture={Gesture.Exclusive(longPress, tap)}>
        <View
          accessible
          role="button"
          accessibilityLabel={translate('control.fullscreen.exit')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={exit}
          // iOS does not send `activate` for a double tap; without this handler VoiceOver taps the board and scores.
          onAccessibilityTap={exit}
          onAccessibilityEscape={exit}
          collapsable={false}
          style={[sharedStyles.fill, sharedStyles.centered]}
        >
          {renderBoard(boardSize)}
        </View>
      </GestureDetector>
      {isHintShown && (
        <View style={[styles.hint, { bottom: insets.bottom + spacing.xs }]} testID="fullscreen-hint">
          <AppText variant="captionBold" color={colors.white}>
            {translate(onTapHalf ? 'control.fullscreen.tapHint' : 'control.fullscreen.hint')}
          </AppText>
        </View>
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.pill,
    borderColor: darkColors.border,
    backgroundColor: darkColors.button,
    pointerEvents: 'none',
  },
});
