export const FAKE_PHOTO = { uri: 'file:///photo.jpg', width: 1200, height: 1600 };
export const FAKE_CLIP = {
  uri: 'file:///clip.mp4',
  durationSec: 20,
  poster: { uri: 'file:///frame.jpg', width: 720, height: 1280 },
};

/** A device that grants every permission, and whose library has `FAKE_PHOTO` and `FAKE_CLIP`. */
export const createFakeCapture = (overrides = {}) => ({
  requestPermission: async () => true,
  openSettings: async () => undefined,
  getPosition: async () => ({ lat: 38.72, lng: -9.13 }),
  Camera: () => null,
  pickVideo: async () => FAKE_CLIP.uri,
  pickPhotos: async () => [FAKE_PHOTO],
  getFileSize: async () => 1024,
  getVideoDuration: async () => FAKE_CLIP.durationSec,
  extractFrame: async () => FAKE_CLIP.poster,
  compressVideo: async () => 'file:///compressed.mp4',
  resizePhoto: async () => 'file:///resized.jpg',
  createFilePart: async (uri) => uri,
  ...overrides,
});
