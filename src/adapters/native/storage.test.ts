import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');
});

it('returns values in the order of the keys, with null for a missing key', async () => {
  expect(await storage.getItems(['second', 'missing', 'first'])).toEqual(['2', null, '1']);
});

it('removes only the given keys', async () => {
  await storage.removeItems(['first']);

  expect(await storage.getAllKeys()).toEqual(['second']);
});
