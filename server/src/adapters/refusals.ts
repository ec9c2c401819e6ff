import { UnusableMedia } from '../platform/media-ports';

const MESSAGES = {
  not_a_photo: 'That file isn’t a photo we can read. Choose a JPEG, PNG, HEIC, WebP, AVIF or GIF.',
  not_a_video: 'That file isn’t a video we can read. Choose an MP4, MOV or WebM.',
  damaged: 'That file is damaged or incomplete. Choose it again, or pick another.',
  too_many_pixels: 'That photo is over 110 megapixels. Choose a smaller one.',
  over_4k: 'That video’s resolution is over 4K. Choose one filmed in 4K or less.',
  too_slow: 'That video takes too long to process. Record a new one, or pick another.',
};

/** `cause` is the decoder's own diagnostic. It is logged, and never sent to the member. */
export const createRefusal = (code: keyof typeof MESSAGES, cause?: unknown) =>
  new UnusableMedia({ code, message: MESSAGES[code] }, { cause });
