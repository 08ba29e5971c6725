import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { getLocales } from 'expo-localization';
import { I18nManager } from 'react-native';
import type { Locale } from '../adapters';

/** The direction of the previous request, which tells a new request from one repeated after a reload. */
const REQUESTED_DIRECTION_KEY = 'requestedLayoutDirection';

export const locale: Locale = {
  getSystemLanguageCode: () => getLocales()[0].languageCode ?? 'en',
  isRightToLeft: () => I18nManager.isRTL,
  async applyLayoutDirection(isRightToLeft) {
    // With `forceRTL` alone, English would stay mirrored on a Hebrew phone.
    I18nManager.allowRTL(isRightToLeft);
    I18nManager.forceRTL(isRightToLeft);

    const direction = isRightToLeft ? 'rtl' : 'ltr';
    if ((await AsyncStorage.getItem(REQUESTED_DIRECTION_KEY)) === direction) return;
    await AsyncStorage.setItem(REQUESTED_DIRECTION_KEY, direction);
    if (I18nManager.isRTL !== isRightToLeft) await reloadAppAsync('The layout direction changed');
  },
};
