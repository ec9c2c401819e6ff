import type { LocalImage } from '@/utils/localMedia';

const FRAME_WIDTH = 360;

export async function extractFrame(uri: string, timeSec: number): Promise<LocalImage> {
  const video = document.createElement('video');
  await new Promise((resolve, reject) => {
    video.onloadedmetadata = () => (video.currentTime = timeSec);
    video.onseeked = resolve;
    video.onerror = () => reject(new Error(video.error?.message));
    video.src = uri;
  });
  if (video.videoWidth === 0) throw new Error('This browser cannot decode the video track.');

  const canvas = document.createElement('canvas');
  canvas.width = FRAME_WIDTH;
  canvas.height = (FRAME_WIDTH * video.videoHeight) / video.videoWidth;
  canvas.getContext('2d')?.drawImage(video, 0, 0, canvas.width, canvas.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.7), width: canvas.width, height: canvas.height };
}
