import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const IS_IOS = Platform.OS === 'ios';

const KeyboardInsetContext = createContext(0);

/**
 * Follows the keyboard for the whole app. `KeyboardAvoidingView` misses a keyboard that opened before it mounted,
 * and pads too little below the status banner.
 */
export function KeyboardInsetProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(0);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(IS_IOS ? 'keyboardWillShow' : 'keyboardDidShow', (event) => {
        Keyboard.scheduleLayoutAnimation(event);
        setKeyboardHeight(event.endCoordinates.height);
      }),
      Keyboard.addListener(IS_IOS ? 'keyboardWillHide' : 'keyboardDidHide', () => setKeyboardHeight(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The reported height includes the bottom safe area on iOS, and excludes it on Android.
  const keyboardInset = Math.max(0, IS_IOS ? keyboardHeight - insets.bottom : keyboardHeight);
  return <KeyboardInsetContext value={keyboardInset}>{children}</KeyboardInsetContext>;
}

/** The height that the keyboard covers above the bottom safe area; 0 while it is closed. */
export function useKeyboardInset(): number {
  return useContext(KeyboardInsetContext);
}
