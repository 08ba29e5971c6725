import type { DirectoryName, ExternalFile, FileStorage } from '../../src/adapters/adapters';

function encodeContent(content: Uint8Array | string): Uint8Array {
  return typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;
}

export function createExternalFile(content: Uint8Array | string): ExternalFile {
  const bytes = encodeContent(content);
  return {
    byteCount: bytes.length,
    readBytes: async () => bytes,
    readText: async () => Buffer.from(bytes).toString(),
  };
}

export class FakeFiles implements FileStorage {
  /** By URI. */
  readonly contents = new Map<string, Uint8Array>();
  shouldFailWrite = false;

  getFileUri(directory: DirectoryName, fileName: string) {
    return `file:///${directory}/${fileName}`;
  }

  async writeFile(directory: DirectoryName, fileName: string, content: Uint8Array | string) {
    if (this.shouldFailWrite) throw new Error('simulated full disk');
    if (/[/\\]/.test(fileName)) throw new Error(`fileName "${fileName}" contains a path separator`);
    this.contents.set(this.getFileUri(directory, fileName), encodeContent(content));
  }

  async readFile(directory: DirectoryName, fileName: string) {
    const bytes = this.contents.get(this.getFileUri(directory, fileName));
    if (!bytes) throw new Error(`no file "${fileName}" in directory "${directory}"`);
    return bytes;
  }

  async deleteFile(directory: DirectoryName, fileName: string) {
    this.contents.delete(this.getFileUri(directory, fileName));
  }

  async listFiles(directory: DirectoryName) {
    const prefix = this.getFileUri(directory, '');
    return [...this.contents]
      .filter(([uri]) => uri.startsWith(prefix))
      .map(([uri, bytes]) => ({ fileName: uri.slice(prefix.length), byteCount: bytes.length }));
  }
}
