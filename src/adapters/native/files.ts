import { Directory, File, Paths } from 'expo-file-system';
import type { DirectoryName, FileStorage } from '../adapters';

/** `plugins/withCrestBackupExclusion.ts` keeps the `crests` path out of iCloud backups. */
function getDirectory(directoryName: DirectoryName): Directory {
  return new Directory(directoryName === 'crests' ? Paths.document : Paths.cache, directoryName);
}

function getFile(directoryName: DirectoryName, fileName: string): File {
  return new File(getDirectory(directoryName), fileName);
}

export const files: FileStorage = {
  async writeFile(directoryName, fileName, content) {
    getDirectory(directoryName).create({ idempotent: true });
    await getFile(directoryName, fileName).write(content);
  },
  readFile: async (directoryName, fileName) => getFile(directoryName, fileName).bytes(),
  async deleteFile(directoryName, fileName) {
    const file = getFile(directoryName, fileName);
    if (file.exists) file.delete();
  },
  async listFiles(directoryName) {
    const directory = getDirectory(directoryName);
    if (!directory.exists) return [];
    return directory.list().map((file) => ({ fileName: file.name, byteCount: file.size ?? 0 }));
  },
  getFileUri: (directoryName, fileName) => getFile(directoryName, fileName).uri,
};
