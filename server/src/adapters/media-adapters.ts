import type { MediaAdapters, MediaStore } from '../platform/media-ports';
import { Darkroom } from './darkroom/darkroom';
import { diskStore } from './disk-store';
import { inspectVideo } from './ffmpeg/probe';
import { inspectPhoto } from './photos/inspect';
import { s3Store } from './s3-store';

interface StoreSettings {
  MEDIA_DIR?: string;
  MEDIA_S3_URL?: string;
}

function storeFor({ MEDIA_DIR, MEDIA_S3_URL }: StoreSettings): MediaStore {
  if (MEDIA_S3_URL) return s3Store(MEDIA_S3_URL);
  if (MEDIA_DIR) return diskStore(MEDIA_DIR);
  throw new Error('Set MEDIA_DIR or MEDIA_S3_URL.');
}

export function mediaAdapters(settings: StoreSettings, mediaStore = storeFor(settings)): MediaAdapters {
  const darkroom = new Darkroom();
  return {
    mediaStore,
    faceDetector: { findFace: (file) => darkroom.run('findFace', file) },
    mediaProcessor: {
      async inspect(kind, file) {
        await (kind === 'photo' ? inspectPhoto(file) : inspectVideo(file));
      },
      renderIntro: (...task) => darkroom.run('renderIntro', ...task),
      async renderPhoto(file, outputFolder) {
        const { isHeic } = await inspectPhoto(file);
        if (!isHeic) return darkroom.run('renderPhoto', file, outputFolder);
        // The HEIC decoder blocks for seconds and never gives its memory back, so it gets a process of its own.
        const single = new Darkroom();
        return single.run('renderPhoto', file, outputFolder).finally(() => single.close());
      },
    },
  };
}
