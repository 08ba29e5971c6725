import { File, Paths } from 'expo-file-system';

/** Writes a file to jest-expo's in-memory file system, as a native library would. */
export function writeNativeFile(fileName: string, content: string | Uint8Array, directory = Paths.cache) {
  const file = new File(directory, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

/** Lets the promise chains that an adapter does not return settle. */
export function flushPromises() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
