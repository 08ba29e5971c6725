import JSZip from 'jszip';
import { computeCrc32 } from './checksum';
import { catchAsDamaged, FileError } from './fileError';
import type { ArchiveLimits } from './fileLimits';
import { assertWithinLimits, readDeclaredEntries, type DeclaredEntry } from './zipDirectory';

declare module 'jszip' {
  interface JSZipObject {
    /** Documented by JSZip, and missing from its type declarations. */
    internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
  }
}

/** Level 1 is the fastest, and deflate runs in JavaScript. */
const GENERATOR_OPTIONS = {
  type: 'uint8array',
  compression: 'DEFLATE',
  compressionOptions: { level: 1 },
} as const;

export interface ZipReader {
  /** The directory prefix, such as `` or `Final/`, of the shallowest entry named `fileName`; null without one. */
  findDirectory(fileName: string): string | null;
  /** The verified content of an entry. `entryName` is only a look-up key, and never becomes a path. */
  readEntry(entryName: string): Promise<Uint8Array>;
  readJsonEntry(entryName: string): Promise<unknown>;
}

function joinChunks(chunks: Uint8Array[], byteCount: number): Uint8Array {
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

function inflateEntry(entry: JSZip.JSZipObject, maxBytes: number): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const chunks: Uint8Array[] = [];
    let byteCount = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        byteCount += chunk.length;
        if (byteCount <= maxBytes) {
          chunks.push(chunk);
          return;
        }
        stream.pause();
        reject(
          new FileError('damaged', `entry "${entry.name}" inflates past the declared ${maxBytes} bytes`),
        );
      })
      .on('error', reject)
      .on('end', () => resolve(joinChunks(chunks, byteCount)))
      .resume();
  });
}

function createZipReader(zip: JSZip, declaredEntries: DeclaredEntry[]): ZipReader {
  const declaredChecksums = new Set(declaredEntries.map((entry) => entry.crc32));
  const maxEntryBytes = declaredEntries.reduce((maximum, entry) => Math.max(maximum, entry.inflatedBytes), 0);

  const readEntry = async (entryName: string): Promise<Uint8Array> => {
    const entry = zip.file(entryName);
    if (!entry) throw new FileError('damaged', `zip has no entry "${entryName}"`);
    const bytes = await catchAsDamaged(() => inflateEntry(entry, maxEntryBytes));
    if (!declaredChecksums.has(computeCrc32(bytes))) {
      throw new FileError('damaged', `entry "${entryName}" does not match its CRC-32`);
    }
    return bytes;
  };

  return {
    readEntry,
    readJsonEntry: (entryName) =>
      catchAsDamaged(async () => JSON.parse(new TextDecoder().decode(await readEntry(entryName)))),
    findDirectory(fileName) {
      const [entryName] = Object.keys(zip.files)
        .filter((name) => name === fileName || name.endsWith(`/${fileName}`))
        .sort((first, second) => first.length - second.length);
      return entryName === undefined ? null : entryName.slice(0, -fileName.length);
    },
  };
}

/** Checks the declared sizes against `limits` and inflates nothing. Throws `FileError`. */
export function openZip(bytes: Uint8Array, limits: ArchiveLimits): Promise<ZipReader> {
  return catchAsDamaged(async () => {
    const declaredEntries = readDeclaredEntries(bytes);
    const entrySizes = declaredEntries.map((entry) => entry.inflatedBytes);
    assertWithinLimits(bytes.length, entrySizes, limits);
    return createZipReader(await JSZip.loadAsync(bytes), declaredEntries);
  });
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

/** Both functions throw `FileError` when `openZip` would refuse the result under the same limits. */
export interface ZipWriter {
  addEntry(entryName: string, content: Uint8Array): Promise<void>;
  finish(): Promise<Uint8Array>;
}

export function createZipWriter(limits: ArchiveLimits): ZipWriter {
  const zip = new JSZip();
  const entrySizes: number[] = [];
  return {
    async addEntry(entryName, content) {
      entrySizes.push(content.length);
      assertWithinLimits(0, entrySizes, limits);
      if (entryName.endsWith('.png')) {
        zip.file(entryName, content, { compression: 'STORE', createFolders: false });
        return;
      }
      // JSZip keeps a loaded entry compressed, so memory holds one inflated entry at a time.
      const entryZip = new JSZip().file(entryName, content, { createFolders: false });
      await zip.loadAsync(await entryZip.generateAsync(GENERATOR_OPTIONS));
    },
    async finish() {
      const bytes = await zip.generateAsync(GENERATOR_OPTIONS);
      assertWithinLimits(bytes.length, entrySizes, limits);
      return bytes;
    },
  };
}
