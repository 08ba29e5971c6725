import { useDeferredValue, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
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
  // The animation starts after the new value has been drawn.
  const drawnValue = useDeferredValue(value);
  const pulsedValueRef = useRef(value);
  useEffect(() => {
    if (pulsedValueRef.current === drawnValue) return;
    pulsedValueRef.current = drawnValue;
    scale.set(withSequence(withTiming(1.08, { duration: 70 }), withTiming(1, { duration: 130 })));
  }, [drawnValue, scale]);
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, pulseStyle]}>{children}</Animated.View>;
}
