const CRC32_POLYNOMIAL = 0xedb88320;

const CRC32_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
  let remainder = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    remainder = remainder & 1 ? CRC32_POLYNOMIAL ^ (remainder >>> 1) : remainder >>> 1;
  }
  return remainder;
});

/** The checksum that a zip stores for each entry. */
export function computeCrc32(bytes: Uint8Array): number {
  const table = CRC32_TABLE;
  let crc = -1;
  for (let index = 0, length = bytes.length; index < length; index++) {
    crc = (crc >>> 8) ^ (table[(crc ^ (bytes[index] as number)) & 0xff] as number);
  }
  return ~crc >>> 0;
}

/** An identifier that is equal for equal `bytes`. Locally created identifiers are UUIDs, so it equals none of them. */
export function createImportId(bytes: Uint8Array): string {
  return `imported-${computeCrc32(bytes).toString(16)}-${bytes.length.toString(16)}`;
}
