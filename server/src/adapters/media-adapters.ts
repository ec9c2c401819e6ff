import type { MediaAdapters, MediaStore } from '../platform/media-ports';
import { diskStore } from './disk-store';
import { inspectVideo } from './ffmpeg/probe';
import { inspectPhoto } from './photos/inspect';
import { s3Store } from './s3-store';
import { MediaSubprocess } from './subprocess/media-subprocess';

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
  const subprocess = new MediaSubprocess();
  return {
    mediaStore,
    faceDetector: { findFace: (file) => subprocess.runTask('findFace', file) },
    mediaProcessor: {
      async inspect(kind, file) {
        await (kind === 'photo' ? inspectPhoto(file) : inspectVideo(file));
      },
      renderIntro: (...task) => subprocess.runTask('renderIntro', ...task),
      async renderPhoto(file, outputDirectory) {
        const { isHeic } = await inspectPhoto(file);
        if (!isHeic) return subprocess.runTask('renderPhoto', file, outputDirectory);
        // The HEIC decoder blocks for seconds and never releases its memory, so it gets a process of its own.
        const heicSubprocess = new MediaSubprocess();
        return heicSubprocess
          .runTask('renderPhoto', file, outputDirectory)
          .finally(() => heicSubprocess.close());
      },
    },
  };
}
