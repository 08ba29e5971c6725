import { File } from 'expo-file-system';
import type { ExternalFile } from '../adapters';

/** `uri` is a `file://` URI or, on Android, a `content://` URI. */
export function openExternalFile(uri: string): ExternalFile {
  const file = new File(uri);
  return { byteCount: file.size, readBytes: () => file.bytes(), readText: () => file.text() };
}

/** Reads and deletes a file that a native library wrote as its result. */
export async function consumeTemporaryFile(uri: string): Promise<Uint8Array> {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
