import { FileError } from './fileError';
import { MAX_ENTRY_BYTES, type ArchiveLimits } from './fileLimits';

// Offsets and signatures are from sections 4.3.12 and 4.3.16 of PKWARE's APPNOTE.TXT.
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;

export interface DeclaredEntry {
  crc32: number;
  inflatedBytes: number;
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - 4;
  const firstOffset = Math.max(0, view.byteLength - END_RECORD_BYTES - MAX_COMMENT_BYTES);
  for (let offset = lastOffset; offset >= firstOffset; offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) return offset;
  }
  const startsAsZip = lastOffset >= 0 && view.getUint32(0, true) === LOCAL_HEADER_SIGNATURE;
  throw new FileError(startsAsZip ? 'damaged' : 'wrongType', 'file has no end of central directory record');
}

/** Throws unless a zip of `fileBytes` with entries of `entrySizes` is within `limits`. */
export function assertWithinLimits(fileBytes: number, entrySizes: number[], limits: ArchiveLimits): void {
  const inflatedBytes = entrySizes.reduce((total, size) => total + size, 0);
  if (
    fileBytes > limits.maxFileBytes ||
    inflatedBytes > limits.maxInflatedBytes ||
    entrySizes.length > limits.maxEntryCount ||
    entrySizes.some((size) => size > MAX_ENTRY_BYTES)
  ) {
    throw new FileError(
      'tooLarge',
      `zip of ${fileBytes} bytes inflates to ${inflatedBytes} bytes in ${entrySizes.length} entries`,
    );
  }
}

/**
 * The size and checksum that the central directory declares for each entry. JSZip exposes neither, and
 * checks them only after unbounded inflation. Refuses multi-volume and ZIP64 archives.
 */
export function readDeclaredEntries(bytes: Uint8Array): DeclaredEntry[] {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const endOffset = findEndRecordOffset(view);
  const volumeNumbers = view.getUint32(endOffset + 4, true);
  const volumeEntryCount = view.getUint16(endOffset + 8, true);
  const entryCount = view.getUint16(endOffset + 10, true);
  const directoryBytes = view.getUint32(endOffset + 12, true);
  let offset = view.getUint32(endOffset + 16, true);
  const isZip64 = entryCount === 0xffff || offset + directoryBytes !== endOffset;
  if (volumeNumbers !== 0 || volumeEntryCount !== entryCount || isZip64) {
    throw new FileError('damaged', 'end of central directory record is inconsistent');
  }
  const entries: DeclaredEntry[] = [];
  while (entries.length < entryCount && view.getUint32(offset, true) === DIRECTORY_HEADER_SIGNATURE) {
    entries.push({
      crc32: view.getUint32(offset + 16, true),
      inflatedBytes: view.getUint32(offset + 24, true),
    });
    const nameBytes = view.getUint16(offset + 28, true);
    const extraBytes = view.getUint16(offset + 30, true);
    const commentBytes = view.getUint16(offset + 32, true);
    offset += DIRECTORY_HEADER_BYTES + nameBytes + extraBytes + commentBytes;
  }
  if (offset !== endOffset) throw new FileError('damaged', `central directory ends at offset ${offset}`);
  return entries;
}
