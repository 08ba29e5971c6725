import { Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { flushPromises, writeNativeFile } from '../../../test/support/nativeFiles';
import { incomingFiles } from './incomingFiles';

/** What the native modules of expo-linking and expo-sharing hold, also across a JavaScript reload. */
let mockNative;

jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockNative.latestUrl,
  clearInitialURL: () => (mockNative.latestUrl = null),
  addEventListener(_type, listener) {
    mockNative.listeners.add(listener);
    return { remove: () => mockNative.listeners.delete(listener) };
  },
}));
jest.mock('expo-sharing', () => ({
  getSharedPayloads: () => mockNative.sharedPayloads,
  clearSharedPayloads: () => (mockNative.sharedPayloads = []),
}));

function openUrl(url) {
  mockNative.latestUrl = url;
  mockNative.listeners.forEach((listener) => listener({ url }));
}

function sendFile(uri) {
  mockNative.sharedPayloads = [{ value: uri, shareType: 'file' }];
  openUrl('scorebeam://expo-sharing');
}

/** Subscribes, calls `whileRunning`, and returns the text of each reported file. */
async function receiveFiles(whileRunning = () => {}) {
  const receivedFiles = [];
  const unsubscribe = incomingFiles.subscribe((file) => receivedFiles.push(file));
  whileRunning();
  await flushPromises();
  unsubscribe();
  return Promise.all(receivedFiles.map((file) => file.readText()));
}

beforeEach(() => {
  mockNative = { latestUrl: null, sharedPayloads: [], listeners: new Set() };
});

describe.each([
  ['ios', 'an opened document', Paths.document, openUrl],
  ['android', 'a VIEW intent', 'content://chat.provider/', openUrl],
  ['android', 'a SEND intent', 'content://chat.provider/', sendFile],
])('on %s, %s', (platform, _description, directory, deliverUri) => {
  const deliverFile = () => deliverUri(writeNativeFile('Final.scorebeam', 'match', directory).uri);

  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it('is reported when it launched the app', async () => {
    deliverFile();

    expect(await receiveFiles()).toEqual(['match']);
  });

  it('is reported while the app runs', async () => {
    expect(await receiveFiles(deliverFile)).toEqual(['match']);
  });

  it('is not reported again after a reload', async () => {
    await receiveFiles(deliverFile);

    expect(await receiveFiles()).toEqual([]);
  });

  it('is reported when the user opens the same file again', async () => {
    await receiveFiles(deliverFile);

    expect(await receiveFiles(deliverFile)).toEqual(['match']);
  });
});

it('moves a file out of the iOS inbox, which iCloud would back up', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await receiveFiles(() => openUrl(writeNativeFile('Final.scorebeam', 'match', Paths.document).uri));

  expect(Paths.document.list()).toEqual([]);
});

it.each(['ios', 'android'])('ignores a link that is not a file on %s', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(await receiveFiles(() => openUrl('scorebeam://home'))).toEqual([]);
});
