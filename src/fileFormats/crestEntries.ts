import { FileError } from './fileError';
import { MEGABYTE } from './fileLimits';
import type { ZipReader } from './zipArchive';

/** PNG content by crest file name. */
export type Crests = ReadonlyMap<string, Uint8Array>;

/** The signature, then the length and type of the IHDR chunk. */
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
/** The type and checksum of the IEND chunk. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const MAX_CREST_PIXELS = 2048;
const MAX_CREST_BYTES = 5 * MEGABYTE;

/** True for a complete PNG that is small enough to decode on a phone. */
export function isValidCrest(bytes: Uint8Array): boolean {
  const endOffset = bytes.length - PNG_END.length;
  const isComplete =
    PNG_START.every((byte, index) => bytes[index] === byte) &&
    PNG_END.every((byte, index) => bytes[endOffset + index] === byte);
  if (!isComplete || bytes.length > MAX_CREST_BYTES) return false;
  const header = new DataView(bytes.buffer, bytes.byteOffset + PNG_START.length, 8);
  return [header.getUint32(0), header.getUint32(4)].every(
    (pixels) => pixels > 0 && pixels <= MAX_CREST_PIXELS,
  );
}

/** The distinct crests of teams or team snapshots. */
export function listCrestFileNames(owners: readonly { crestFileName?: string }[]): string[] {
  return [...new Set(owners.flatMap((owner) => owner.crestFileName ?? []))];
}

export function createCrestEntries(crests: Crests): [entryName: string, content: Uint8Array][] {
  return Array.from(crests, ([fileName, content]) => [`crests/${fileName}`, content]);
}

/** Reads each of `fileNames` from `<directory>crests/`. Throws `FileError` for a missing or invalid image. */
export async function readCrestEntries(
  zip: ZipReader,
  directory: string,
  fileNames: string[],
): Promise<Crests> {
  const crests = new Map<string, Uint8Array>();
  for (const fileName of fileNames) {
    const content = await zip.readEntry(`${directory}crests/${fileName}`);
    if (!isValidCrest(content)) throw new FileError('damaged', `crest "${fileName}" is not a valid PNG`);
    crests.set(fileName, content);
  }
  return crests;
}
