import { readFile } from 'node:fs/promises';
import { refuseAsDamaged, requireSaneSize } from './inspect';
import { imageOf, within } from './pixels';

const MAX_CHUNK_BYTES = 65_519;

/** sharp can convert from an embedded profile but cannot assign one, so it is written in as APP2 segments. */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const count = Math.ceil(profile.length / MAX_CHUNK_BYTES);
  const segments = Array.from({ length: count }, (_, index) => {
    const chunk = profile.subarray(index * MAX_CHUNK_BYTES, (index + 1) * MAX_CHUNK_BYTES);
    const header = Buffer.from([0xff, 0xe2, 0, 0, ...Buffer.from('ICC_PROFILE\0'), index + 1, count]);
    header.writeUInt16BE(header.length - 2 + chunk.length, 2);
    return [header, chunk];
  });
  return Buffer.concat([jpeg.subarray(0, 2), ...segments.flat(), jpeg.subarray(2)]);
}

/** sharp has no HEVC decoder. This one turns the picture upright but drops its colour profile, which is put back. */
export async function heicToJpeg(file: string, longSide: number, profile?: Buffer): Promise<Buffer> {
  const { default: decoder } = await import('heic-decode');
  const [image] = await decoder.all({ buffer: await readFile(file) }).catch(refuseAsDamaged);
  if (!image) refuseAsDamaged();
  requireSaneSize(image);
  const { data, width, height } = await image.decode().catch(refuseAsDamaged);
  const jpeg = await imageOf({ data, info: { width, height, channels: 4 } })
    .flatten({ background: 'white' })
    .resize(within(longSide))
    .jpeg({ quality: 100, chromaSubsampling: '4:4:4', optimiseCoding: false })
    .toBuffer();
  return profile ? withProfile(jpeg, profile) : jpeg;
}
