import { crc32, deflateSync } from 'node:zlib';

const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
/** 8 bits per channel, RGB, default compression and filtering, no interlacing. */
const RGB_FORMAT = Buffer.from([8, 2, 0, 0, 0]);

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function createChunk(type: string, ...data: Buffer[]): Buffer {
  const content = Buffer.concat([Buffer.from(type), ...data]);
  return Buffer.concat([encodeUint32(content.length - type.length), content, encodeUint32(crc32(content))]);
}

/** `getPixel` returns red, green and blue, which are clamped to 0 to 255. */
export function encodePng(width: number, height: number, getPixel: (x: number, y: number) => number[]): Buffer {
  // Each row starts with its filter type, which stays 0.
  const rowLength = 1 + width * 3;
  const rows = new Uint8ClampedArray(rowLength * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) rows.set(getPixel(x, y), y * rowLength + 1 + x * 3);
  }
  return Buffer.concat([
    SIGNATURE,
    createChunk('IHDR', encodeUint32(width), encodeUint32(height), RGB_FORMAT),
    createChunk('IDAT', deflateSync(rows)),
    createChunk('IEND'),
  ]);
}
