import { deviceCapture } from '@/services/capture/device';
import type { Capture } from '@/services/capture/types';
import { BrowserCamera } from './BrowserCamera';
import { extractFrame } from './extractFrame';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

// A separate chunk, because mediabunny is large and only the intro screens need it.
const importVideoFiles = () => import('./videoFiles');

export const browserCapture: Capture = {
  ...deviceCapture,
  openSettings() {
    window.alert('On a phone, this opens Settings. Here, use the site settings in the address bar.');
    return Promise.resolve();
  },
  Camera: BrowserCamera,
  // An object URL is revoked when the page reloads.
  getFileSize: (uri) =>
    readBlob(uri).then(
      ({ size }) => size,
      () => null,
    ),
  getVideoDuration: async (uri) => (await importVideoFiles()).getVideoDuration(await readBlob(uri)),
  compressVideo: async (uri, options) =>
    (await importVideoFiles()).compressVideo(await readBlob(uri), options),
  extractFrame,
  createFilePart: readBlob,
};
