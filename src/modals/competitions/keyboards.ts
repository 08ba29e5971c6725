import { Platform, type KeyboardTypeOptions } from 'react-native';

/** The numeric keypad has a minus sign on Android, but not on iOS. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

/** No numeric keypad has a colon. Android shows its text keyboard for this type. */
export const TIME_KEYBOARD: KeyboardTypeOptions = 'numbers-and-punctuation';
