import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createStartup } from './startup';

jest.mock('expo-font', () => ({ loadAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn(async () => true) }));

it('holds the splash screen', () => {
  createStartup();

  expect(preventAutoHideAsync).toHaveBeenCalled();
  expect(hide).not.toHaveBeenCalled();
});

it('loads the text, digit and icon fonts', async () => {
  await createStartup().loadFonts();

  expect(Object.keys(jest.mocked(loadAsync).mock.lastCall[0])).toEqual([
    'Heebo-Regular',
    'Heebo-Bold',
    'DSEG7Classic-Bold',
    'Icons',
  ]);
});
