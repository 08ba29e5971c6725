import { useEffect } from 'react';
import { BackHandler } from 'react-native';
import { useStableCallback } from './useStableCallback';

/** Takes over Android's back button. The component that mounted last receives the press. */
export function useBackButton(onPress: () => void): void {
  const handlePress = useStableCallback(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [handlePress]);
}
