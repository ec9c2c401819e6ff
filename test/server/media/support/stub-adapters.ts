import { readFile } from 'node:fs/promises';
import type { FaceDetector, MediaProcessor } from '../../../../server/src/platform/media-ports';
import { fileOf } from '../../../support/media-fixtures';

const renderUnchanged = async (file: string) => ({
  mainFile: file,
  previewFile: file,
  width: 720,
  height: 1280,
  thumbhash: '',
  durationSec: 20,
});

/** For tests of rules, which need no decoder: serves each upload unchanged. */
export const stubAdapters: { mediaProcessor: MediaProcessor; faceDetector: FaceDetector } = {
  mediaProcessor: { inspect: async () => {}, renderPhoto: renderUnchanged, renderIntro: renderUnchanged },
  faceDetector: {
    findFace: async (file) => ((await readFile(file, 'utf8')) === 'face' ? { x: 0.5, y: 0.3 } : null),
  },
};

export const STUB_FILES = {
  face: await fileOf(Buffer.from('face')),
  faceless: await fileOf(Buffer.from('landscape')),
  video: await fileOf(Buffer.from('0123456789')),
};
