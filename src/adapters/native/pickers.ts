import type { ImagePickerAsset } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { CrestPickResult, Pickers } from '../adapters';
import { consumeTemporaryFile, openExternalFile } from './externalFiles';
import { loadDocumentPicker, loadImageManipulator, loadImagePicker } from './lazyLibraries';
import { logFailure } from './logFailure';

const MAX_CREST_SIZE_PIXELS = 320;

async function requestPhotoAccess(): Promise<boolean> {
  // Android's photo picker needs no permission, and the app does not declare the ones that a request asks for.
  return Platform.OS === 'android' || (await loadImagePicker().requestMediaLibraryPermissionsAsync()).granted;
}

async function renderSquarePng({ uri, width, height }: ImagePickerAsset): Promise<Uint8Array> {
  const { ImageManipulator, SaveFormat } = loadImageManipulator();
  const cropSize = Math.min(width, height);
  const outputSize = Math.min(cropSize, MAX_CREST_SIZE_PIXELS);
  const image = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - cropSize) / 2),
      originY: Math.floor((height - cropSize) / 2),
      width: cropSize,
      height: cropSize,
    })
    .resize({ width: outputSize, height: outputSize })
    .renderAsync();
  const savedImage = await image.saveAsync({ format: SaveFormat.PNG });
  return consumeTemporaryFile(savedImage.uri);
}

async function pickCrest(): Promise<CrestPickResult> {
  try {
    if (!(await requestPhotoAccess())) return { status: 'refused' };
    const { assets } = await loadImagePicker().launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsEditing: true,
      aspect: [1, 1],
    });
    const asset = assets?.[0];
    return asset ? { status: 'picked', pngBytes: await renderSquarePng(asset) } : { status: 'cancelled' };
  } catch (error) {
    logFailure('Picking a crest')(error);
    return { status: 'refused' };
  }
}

export const pickers: Pickers = {
  pickCrest,
  async pickFile() {
    // Providers report unreliable types for a custom extension, so the caller validates the content.
    const { assets } = await loadDocumentPicker().getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
    });
    const asset = assets?.[0];
    return asset ? openExternalFile(asset.uri) : null;
  },
};
