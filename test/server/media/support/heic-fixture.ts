import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { ffmpegFile, fileOf } from '../../../support/media-fixtures';
import { createPattern } from './pattern';
import { ENCODERS } from './video-fixtures';

const BOX_HEADER_BYTES = 8;

const fromHex = (hex: string) => Buffer.from(hex.replaceAll(' ', ''), 'hex');
const toUint32 = (value: number) => fromHex(value.toString(16).padStart(8, '0'));

function createBox(type: string, ...contents: (Buffer | string)[]) {
  const payload = Buffer.concat(contents.map((content) => Buffer.from(content)));
  return Buffer.concat([toUint32(BOX_HEADER_BYTES + payload.length), Buffer.from(type), payload]);
}

function findBox(file: Buffer, type: string) {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset, offset + file.readUInt32BE(offset));
}

/**
 * The pattern as an iPhone stores a photo: HEVC, sideways, in Display P3. Neither sharp nor ffmpeg writes
 * HEIC, so one frame of an MP4 is wrapped in the boxes of ISO/IEC 23008-12.
 */
export async function createPatternHeic() {
  const sideways = await sharp(await createPattern())
    .rotate(90)
    .withIccProfile('p3')
    .toBuffer();
  const { width, height, icc } = await sharp(sideways).metadata();
  const options = `-pix_fmt yuvj420p -colorspace smpte170m ${ENCODERS.hevc}`.split(' ');
  const mp4 = await readFile(await ffmpegFile('mp4', ['-i', await fileOf(sideways, 'png'), ...options]));

  const fileType = createBox('ftyp', 'heic', toUint32(0), 'mif1heic');
  const mediaData = findBox(mp4, 'mdat');
  const properties = createBox(
    'ipco',
    findBox(mp4, 'hvcC'),
    createBox('ispe', toUint32(0), toUint32(width), toUint32(height)),
    createBox('colr', 'prof', icc),
    createBox('irot', fromHex('01')),
  );
  // Each box starts with its version and flags, and describes the single item 0001.
  const createMetaBox = (dataOffset: number) =>
    createBox(
      'meta',
      toUint32(0),
      createBox('hdlr', Buffer.alloc(8), 'pict', Buffer.alloc(13)),
      createBox('pitm', fromHex('00000000 0001')),
      createBox('iinf', fromHex('00000000 0001'), createBox('infe', fromHex('02000000 0001 0000'), 'hvc1\0')),
      createBox(
        'iloc',
        fromHex('00000000 4400 0001 0001 0000 0001'),
        toUint32(dataOffset),
        toUint32(mediaData.length - BOX_HEADER_BYTES),
      ),
      createBox('iprp', properties, createBox('ipma', fromHex('00000000 00000001 0001 04 81 02 03 84'))),
    );
  const dataOffset = fileType.length + createMetaBox(0).length + BOX_HEADER_BYTES;
  return fileOf(Buffer.concat([fileType, createMetaBox(dataOffset), mediaData]), 'heic');
}
