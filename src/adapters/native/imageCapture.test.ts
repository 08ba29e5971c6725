import { captureRef } from 'react-native-view-shot';
import { writeNativeFile } from '../../../test/support/nativeFiles';
import { imageCapture } from './imageCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it.each([
  ['a URI, as on Android', (uri) => uri],
  ['a path, as on iOS', (uri) => uri.replace('file://', '')],
])('reads a capture that is given as %s', async (_description, getLocation) => {
  jest.mocked(captureRef).mockResolvedValue(getLocation(writeNativeFile('view.png', Uint8Array.of(137)).uri));

  expect([...(await imageCapture.captureView({ current: null }))]).toEqual([137]);
});
