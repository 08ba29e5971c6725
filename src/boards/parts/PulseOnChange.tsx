import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

interface PulseOnChangeProps {
  value: string;
  style: ViewStyle;
  children: ReactNode;
}

/** Briefly enlarges `children` after `value` has changed. Reanimated skips it under reduced motion. */
export function PulseOnChange({ value, style, children }: PulseOnChangeProps): ReactElement {
  const scale = useSharedValue(1);
  const shownValueRef = useRef(value);
  useEffect(() => {
    if (shownValueRef.current === value) return;
    shownValueRef.current = value;
    scale.set(withSequence(withTiming(1.08, { duration: 70 }), withTiming(1, { duration: 130 })));
  }, [value, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}
