import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/errors';

export const mediaGone = () => new Refusal('not_found', 'That photo or video isn’t available any more.');

export const badFile = (message: string) => new Refusal('invalid', message, { field: 'file' });

export function storageDown({ log }: Context, err: unknown): never {
  log.error({ err }, 'media storage failed');
  throw new Refusal(
    'unavailable',
    'Our photo and video storage isn’t working just now. Please try again soon.',
  );
}
