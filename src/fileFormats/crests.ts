import type { FileStorage } from '../adapters/adapters';
import { FileError } from './fileError';
import { MEGABYTE } from './fileLimits';
import type { ZipReader, ZipWriter } from './zipArchive';

/** PNG content by crest file name. */
export type Crests = ReadonlyMap<string, Uint8Array>;

interface CrestOwner {
  crestFileName?: string;
}

/** The signature, then the length and type of the IHDR chunk. */
const PNG_START = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a, 0, 0, 0, 13, 0x49, 0x48, 0x44, 0x52];
/** The type and checksum of the IEND chunk. */
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const MAX_CREST_PIXELS = 2048;
const MAX_CREST_BYTES = 5 * MEGABYTE;

/** True for a complete PNG that is small enough to decode on a phone. */
function isValidCrest(bytes: Uint8Array): boolean {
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
export function listCrestFileNames(owners: readonly CrestOwner[]): string[] {
  return [...new Set(owners.flatMap((owner) => owner.crestFileName ?? []))];
}

/** The crests of the sides of a match, or of the participants of a competition. */
export function listSideCrestFileNames(sides: readonly { teamSnapshot: CrestOwner }[]): string[] {
  return listCrestFileNames(sides.map((side) => side.teamSnapshot));
}

/** The crests of `fileNames` that the device still has and that import would accept. */
export async function readStoredCrests(files: FileStorage, fileNames: readonly string[]): Promise<Crests> {
  const crests = new Map<string, Uint8Array>();
  for (const fileName of fileNames) {
    const content = await files.readFile('crests', fileName).catch(() => null);
    if (content && isValidCrest(content)) crests.set(fileName, content);
  }
  return crests;
}

/** Crest files are immutable, so one that the device already has intact is left as it is. */
export async function writeMissingCrests(files: FileStorage, crests: Crests): Promise<void> {
  const storedCrests = await readStoredCrests(files, [...crests.keys()]);
  for (const [fileName, content] of crests) {
    if (!storedCrests.has(fileName)) await files.writeFile('crests', fileName, content);
  }
}

export async function addCrestEntries(zip: ZipWriter, crests: Crests): Promise<void> {
  for (const [fileName, content] of crests) await zip.addEntry(`crests/${fileName}`, content);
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
