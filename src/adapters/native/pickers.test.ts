import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { writeNativeFile } from '../../../test/support/nativeFiles';
import { pickers } from './pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));

describe('pickCrest', () => {
  function arrangePhoto(width, height) {
    const context = {
      crop: jest.fn().mockReturnThis(),
      resize: jest.fn().mockReturnThis(),
      renderAsync: async () => ({ saveAsync: async () => writeNativeFile('crest.png', Uint8Array.of(137)) }),
    };
    jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
    jest
      .mocked(launchImageLibraryAsync)
      .mockResolvedValue({ assets: [{ uri: 'file:///photo', width, height }] });
    return context;
  }

  beforeEach(() => jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: true }));

  it('returns the processed image', async () => {
    arrangePhoto(800, 800);

    expect(await pickers.pickCrest()).toEqual({ status: 'picked', pngBytes: Uint8Array.of(137) });
  });

  it('crops the centre square of a photo and downscales it', async () => {
    const context = arrangePhoto(4001, 3000);

    await pickers.pickCrest();

    expect(context.crop).toHaveBeenCalledWith({ originX: 500, originY: 0, width: 3000, height: 3000 });
    expect(context.resize).toHaveBeenCalledWith({ width: 320, height: 320 });
  });

  it('does not enlarge a small image', async () => {
    const context = arrangePhoto(64, 64);

    await pickers.pickCrest();

    expect(context.resize).toHaveBeenCalledWith({ width: 64, height: 64 });
  });

  it('depends on the photo permission on iOS only', async () => {
    arrangePhoto(800, 800);
    jest.mocked(requestMediaLibraryPermissionsAsync).mockResolvedValue({ granted: false });

    expect((await pickers.pickCrest()).status).toBe(Platform.select({ ios: 'refused', android: 'picked' }));
  });

  it('reports a cancel', async () => {
    jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickers.pickCrest()).toEqual({ status: 'cancelled' });
  });

  it('reports a picker error as a refusal', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.mocked(launchImageLibraryAsync).mockRejectedValue(new Error('No photo picker'));

    expect(await pickers.pickCrest()).toEqual({ status: 'refused' });
  });
});

describe('pickFile', () => {
  it('gives the size and content of the picked file', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ assets: [writeNativeFile('roster.csv', '7,Dana')] });

    const file = await pickers.pickFile();

    expect([file.byteCount, await file.readText()]).toEqual([6, '7,Dana']);
  });

  it('returns null after a cancel', async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pickers.pickFile()).toBeNull();
  });
});
