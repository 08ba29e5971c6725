import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { colors, radii } from '../theme/tokens';

const HANDLE_HEIGHT = 4;
/** A shorter movement is a press on one of the header's buttons. */
const DRAG_THRESHOLD = 10;
const CLOSING_DISTANCE = 48;

interface BottomSheetProps {
  header: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/** A panel over the bottom of its parent, with no backdrop. Dragging `header` down calls `onClose`. */
export function BottomSheet({ header, children, onClose }: BottomSheetProps): ReactElement {
  const offsetY = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_THRESHOLD)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > CLOSING_DISTANCE) onClose();
    })
    .onFinalize(() => offsetY.set(withTiming(0)));

  return (
    <Animated.View style={[styles.sheet, dragStyle]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>
          <View style={styles.handle} />
          {header}
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    position: 'absolute',
    start: 0,
    end: 0,
    bottom: 0,
    borderTopLeftRadius: 2 * radii.card,
    borderTopRightRadius: 2 * radii.card,
    backgroundColor: colors.page,
  },
  handle: {
    width: 40,
    height: HANDLE_HEIGHT,
    marginVertical: HANDLE_HEIGHT,
    alignSelf: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
});
