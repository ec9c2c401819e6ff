import { type FileHandle, open } from 'node:fs/promises';

/** Real files have a handful of boxes before `mdat`. The limit bounds the reads for any other file. */
const MAX_BOX_COUNT = 32;
const MIN_BOX_BYTES = 8;

async function readBoxHeader(file: FileHandle, position: number) {
  const { buffer } = await file.read({ buffer: Buffer.alloc(16), position });
  const shortSize = buffer.readUInt32BE(0);
  // A size of 1 means that a 64-bit size follows the type.
  const size = shortSize === 1 ? Number(buffer.readBigUInt64BE(8)) : shortSize;
  return { type: buffer.toString('latin1', 4, 8), size };
}

/**
 * Whether `path` is an ISO base media file (MP4, MOV, HEIC, AVIF) that ends inside its first `mdat` box.
 * The HEIC decoder does not report this: it leaves the missing tiles blank.
 */
export async function isMediaDataTruncated(path: string): Promise<boolean> {
  const file = await open(path);
  try {
    const { size: fileSize } = await file.stat();
    let position = 0;
    for (let index = 0; index < MAX_BOX_COUNT; index++) {
      const { type, size } = await readBoxHeader(file, position);
      position += size;
      if (type === 'mdat') return position > fileSize;
      if (position > fileSize || size < MIN_BOX_BYTES) return false;
    }
    return false;
  } finally {
    await file.close();
  }
}
