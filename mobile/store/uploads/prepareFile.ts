import {
  COMPRESSED_MAX_SIDE,
  getCompressionBitrate,
  shouldCompressVideo,
  shouldResizePhoto,
  validateFileSize,
} from '@/utils/localMedia';
import { InvalidFileError, type UploadContext } from './context';
import { uploadStateChanged, uploadStepFinished } from './slice';
import type { Upload, UploadSource } from './types';

const shouldCompress = (source: UploadSource, byteCount: number) =>
  source.kind === 'photo'
    ? shouldResizePhoto(byteCount, source.file)
    : shouldCompressVideo(byteCount, source.file);

function compressFile({ dispatch, extra, signal }: UploadContext, { uploadId, source }: Upload) {
  const { capture } = extra.services;
  const maxSide = COMPRESSED_MAX_SIDE[source.kind];
  if (source.kind === 'photo') return capture.resizePhoto(source.file, maxSide);

  function onProgress(fraction: number) {
    const percent = Math.floor(fraction * 100);
    dispatch(uploadStateChanged({ uploadId, state: { status: 'shrinking', percent } }));
  }
  const bitrate = getCompressionBitrate(source.file.durationSec);
  return capture.compressVideo(source.file.uri, { maxSide, bitrate, signal, onProgress });
}

/** Resolves to the URI of the file to send. Rejects with `InvalidFileError` if it is missing or too large. */
export async function prepareFile(context: UploadContext, upload: Upload): Promise<string> {
  const { uploadId, source, compressedUri } = upload;
  const getFileSize = (uri: string) => context.pause(context.extra.services.capture.getFileSize(uri));

  // The OS may have purged either file from the cache directory while the app was closed.
  if (compressedUri && (await getFileSize(compressedUri))) return compressedUri;
  const sourceByteCount = await getFileSize(source.file.uri);

  const needsCompression = sourceByteCount !== null && shouldCompress(source, sourceByteCount);
  // If compression fails, the original may still be within the size limit.
  const uri = needsCompression
    ? await context.pause(compressFile(context, upload).catch(() => source.file.uri))
    : source.file.uri;

  const errorMessage = validateFileSize(source.kind, await getFileSize(uri));
  // iOS interrupts compression when the app enters the background, so a retry can succeed.
  if (errorMessage) throw new InvalidFileError(errorMessage, { canRetry: needsCompression });
  if (uri !== source.file.uri) context.dispatch(uploadStepFinished({ uploadId, compressedUri: uri }));
  return uri;
}
