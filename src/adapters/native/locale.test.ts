import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';
import { locale } from './locale';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'iw' }, { languageCode: 'en' }],
}));

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('gives the first preferred language', () => {
  expect(locale.getSystemLanguageCode()).toBe('iw');
});

it.each([true, false])('sets both allowRTL and forceRTL to %s', async (isRightToLeft) => {
  const allowRTL = jest.spyOn(I18nManager, 'allowRTL');
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');

  await locale.applyLayoutDirection(isRightToLeft);

  expect([allowRTL.mock.calls, forceRTL.mock.calls]).toEqual([[[isRightToLeft]], [[isRightToLeft]]]);
});

it('does not reload when the direction is already right', async () => {
  await locale.applyLayoutDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

it('reloads only once when the reload does not change the direction', async () => {
  await locale.applyLayoutDirection(true);
  await locale.applyLayoutDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

it('reloads for each new change of direction', async () => {
  for (const isRightToLeft of [true, false, true]) {
    await locale.applyLayoutDirection(isRightToLeft);
    I18nManager.isRTL = isRightToLeft;
  }
  I18nManager.isRTL = false;

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
