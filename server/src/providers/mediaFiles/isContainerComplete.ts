import { open } from 'node:fs/promises';

/** MP4, WAV and WebM are all sequences of chunks, each of which states its own length. */
interface ContainerFormat {
  /** `length` is the distance to the next header to read. */
  parseHeader(header: Buffer, remainingBytes: number): { type: string; length: number };
  requiredTypes: string[];
}

const HEADER_BYTES = 16;
/** Bounds the work for one file. Two minutes of streamed WebM hold under 10,000 chunks. */
const MAX_CHUNK_COUNT = 50_000;
const WAV_UNKNOWN_SIZE = 0xffffffff;
const WEBM_SEGMENT_ID = '18538067';
const WEBM_CLUSTER_ID = '1f43b675';

const MP4: ContainerFormat = {
  requiredTypes: ['moov', 'mdat'],
  parseHeader(header, remainingBytes) {
    const size = header.readUInt32BE(0);
    // A size of 1 is followed by a 64-bit size, and 0 means the rest of the file.
    const length = size === 1 ? Number(header.readBigUInt64BE(8)) : size || remainingBytes;
    return { type: header.toString('latin1', 4, 8), length: Math.max(length, 8) };
  },
};

const WAV: ContainerFormat = {
  requiredTypes: ['fmt ', 'data'],
  parseHeader(header, remainingBytes) {
    const type = header.toString('latin1', 0, 4);
    const size = header.readUInt32LE(4);
    if (type === 'RIFF') return { type, length: 12 };
    // Chunks are padded to an even length, which some writers omit for the last one.
    const isLast = size === WAV_UNKNOWN_SIZE || 8 + size === remainingBytes;
    return { type, length: isLast ? remainingBytes : 8 + size + (size % 2) };
  },
};

/** The leading zero bits of an EBML number give its width in bytes. */
function getEbmlWidth(firstByte: number): number {
  return Math.min(Math.clz32(firstByte) - 23, 8);
}

const WEBM: ContainerFormat = {
  requiredTypes: [WEBM_SEGMENT_ID, WEBM_CLUSTER_ID],
  parseHeader(header, remainingBytes) {
    const idWidth = getEbmlWidth(header[0]!);
    const sizeWidth = getEbmlWidth(header[idWidth]!);
    const headerLength = idWidth + sizeWidth;
    const type = header.toString('hex', 0, idWidth);
    // A recorder that streams its output sets every size bit, meaning unknown.
    const sizeMask = (1n << BigInt(7 * sizeWidth)) - 1n;
    const size = BigInt(`0x${header.toString('hex', idWidth, headerLength)}`) & sizeMask;
    const length = headerLength + Number(size);
    const shouldReadChildren = size === sizeMask || (type === WEBM_SEGMENT_ID && length <= remainingBytes);
    return { type, length: shouldReadChildren ? headerLength : length };
  },
};

function getContainerFormat(contentType: string): ContainerFormat {
  if (contentType.endsWith('/webm')) return WEBM;
  return contentType.endsWith('/wav') ? WAV : MP4;
}

/** Detects a truncated recording from its chunk headers alone, so that uploads work without ffmpeg. */
export async function isContainerComplete(path: string, contentType: string): Promise<boolean> {
  const format = getContainerFormat(contentType);
  const missingTypes = new Set(format.requiredTypes);
  const file = await open(path);
  try {
    const { size } = await file.stat();
    let offset = 0;
    for (let chunkCount = 0; offset < size && chunkCount < MAX_CHUNK_COUNT; chunkCount += 1) {
      const { buffer } = await file.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, offset);
      const { type, length } = format.parseHeader(buffer, size - offset);
      missingTypes.delete(type);
      offset += length;
    }
    return offset === size && missingTypes.size === 0;
  } finally {
    await file.close();
  }
}
