import { deflateSync } from 'node:zlib';
import { computeCrc32 } from '../../src/fileFormats/checksum';

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const EIGHT_BIT_RGB = [8, 2, 0, 0, 0];

function encodeUint32(value: number) {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, data: Uint8Array) {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(computeCrc32(body))]);
}

/** A square PNG of `color`, such as `#DC2626`, with a white ring. */
export function createPng(color: string, size = 16): Uint8Array {
  const rowBytes = 1 + size * 3;
  const pixels = Buffer.alloc(rowBytes * size);
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const isOnRing = Math.abs(Math.hypot(x / size - 0.5, y / size - 0.5) - 0.28) < 0.07;
      pixels.write(isOnRing ? 'FFFFFF' : color.slice(1), y * rowBytes + 1 + x * 3, 'hex');
    }
  }
  const header = Buffer.concat([encodeUint32(size), encodeUint32(size), Buffer.from(EIGHT_BIT_RGB)]);
  const chunks = [
    createChunk('IHDR', header),
    createChunk('IDAT', deflateSync(pixels)),
    createChunk('IEND', Buffer.alloc(0)),
  ];
  return new Uint8Array(Buffer.concat([PNG_SIGNATURE, ...chunks]));
}
