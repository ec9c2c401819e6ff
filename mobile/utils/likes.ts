import { LIMITS } from '@second-take/contract';
import { differenceInMinutes } from 'date-fns';

/** "You get 25 more in 6 h 12 min." */
export function formatLikesReset(likesResetAt: string, now: Date): string {
  const totalMinutes = differenceInMinutes(likesResetAt, now, { roundingMethod: 'ceil' });
  if (totalMinutes <= 0) return `You get ${LIMITS.dailyLikes} more as soon as you’re online.`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  const parts = [hours > 0 && `${hours}\u00a0h`, minutes > 0 && `${minutes}\u00a0min`].filter(Boolean);
  return `You get ${LIMITS.dailyLikes} more in ${parts.join(' ')}.`;
}
