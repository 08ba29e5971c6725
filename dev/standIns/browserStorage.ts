import type { DirectoryName, FileStorage, KeyValueStorage } from '../../src/adapters/adapters';

export const RECORD_PREFIX = 'scorebeam/';
const CREST_PREFIX = 'scorebeam-crests/';

function listKeys(prefix: string): string[] {
  return Object.keys(localStorage).flatMap((key) =>
    key.startsWith(prefix) ? [key.slice(prefix.length)] : [],
  );
}

/** Setting this `sessionStorage` key to `stall` or `fail` shows the loading and read-failure states. */
export const READ_FAULT_KEY = 'scorebeam-read-fault';

async function applyReadFault(): Promise<void> {
  const fault = sessionStorage.getItem(READ_FAULT_KEY);
  if (fault === 'fail') throw new Error(`simulated read failure: ${READ_FAULT_KEY} is "fail"`);
  if (fault === 'stall') await new Promise(() => {});
}

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => applyReadFault().then(() => listKeys(RECORD_PREFIX)),
  getItems: (keys) =>
    applyReadFault().then(() => keys.map((key) => localStorage.getItem(RECORD_PREFIX + key))),
  setItem: async (key, value) => localStorage.setItem(RECORD_PREFIX + key, value),
  removeItems: async (keys) => keys.forEach((key) => localStorage.removeItem(RECORD_PREFIX + key)),
};

const exportedFiles = new Map<string, Uint8Array>();

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

function readBytes(directory: DirectoryName, fileName: string): Uint8Array {
  const base64 = directory === 'crests' ? localStorage.getItem(CREST_PREFIX + fileName) : null;
  const bytes =
    base64 === null
      ? exportedFiles.get(fileName)
      : Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  if (!bytes) throw new Error(`no file "${fileName}" in directory "${directory}"`);
  return bytes;
}

/** Crests survive a reload in `localStorage`; exports stay in memory. */
export const browserFiles: FileStorage = {
  async writeFile(directory, fileName, content) {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    if (directory === 'crests') localStorage.setItem(CREST_PREFIX + fileName, encodeBase64(bytes));
    else exportedFiles.set(fileName, bytes);
  },
  readFile: async (directory, fileName) => readBytes(directory, fileName),
  async deleteFile(directory, fileName) {
    if (directory === 'crests') localStorage.removeItem(CREST_PREFIX + fileName);
    else exportedFiles.delete(fileName);
  },
  async listFiles(directory) {
    const fileNames = directory === 'crests' ? listKeys(CREST_PREFIX) : [...exportedFiles.keys()];
    return fileNames.map((fileName) => ({ fileName, byteCount: readBytes(directory, fileName).length }));
  },
  getFileUri(directory, fileName) {
    if (directory === 'crests')
      return `data:image/png;base64,${localStorage.getItem(CREST_PREFIX + fileName)}`;
    return URL.createObjectURL(new Blob([readBytes(directory, fileName).slice()]));
  },
};
