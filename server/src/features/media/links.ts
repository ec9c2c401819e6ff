import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/keyed-hash';
import { DAY } from '../../platform/time';

type ServedFile = 'intro.mp4' | 'poster.jpg' | 'large.jpg' | 'small.jpg';

/** Links for one viewer that stay the same all day, so that players can cache them. */
export function linksTo(
  { settings, clock }: Context,
  mediaId: string,
  viewerId: string,
): (file: ServedFile) => string {
  const day = Math.floor(clock.now().getTime() / DAY);
  const signature = keyedHash(settings, 'media link', `${mediaId} ${viewerId} ${day}`);
  return (file) =>
    `${settings.PUBLIC_URL}/files/${mediaId}/${file}?viewer=${viewerId}&day=${day}&signature=${signature}`;
}
