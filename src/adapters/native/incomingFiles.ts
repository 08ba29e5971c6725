import { File, Paths } from 'expo-file-system';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';
import type { IncomingFiles } from '../adapters';
import { openExternalFile } from './externalFiles';
import { logFailure } from './logFailure';

/** A VIEW intent has the file as its URL. expo-sharing holds a SEND intent, and announces it with a URL of its own. */
async function takeAndroidFileUris(url: string | null): Promise<string[]> {
  const sentUris = getSharedPayloads().map((payload) => payload.value);
  clearSharedPayloads();
  return [url ?? '', ...sentUris].filter((uri) => uri.startsWith('content://'));
}

/** iOS copies the file into the app's inbox, which is backed up and never emptied; the cache is neither. */
async function takeIosFileUris(url: string | null): Promise<string[]> {
  if (!url?.startsWith('file://')) return [];
  const file = new File(url);
  await file.move(Paths.cache, { overwrite: true }).catch(logFailure('Moving an incoming file'));
  return [file.uri];
}

export const incomingFiles: IncomingFiles = {
  subscribe(listener) {
    const takeFileUris = Platform.OS === 'ios' ? takeIosFileUris : takeAndroidFileUris;

    function reportFiles(url: string | null): void {
      // expo-linking keeps the latest URL, and would return it again after a reload.
      clearInitialURL();
      takeFileUris(url)
        .then((uris) => uris.forEach((uri) => listener(openExternalFile(uri))))
        .catch(logFailure('Receiving a file'));
    }

    const subscription = addEventListener('url', (event) => reportFiles(event.url));
    reportFiles(getLinkingURL());
    return () => subscription.remove();
  },
};
