import type { SwipeAction } from '@second-take/contract';

export const COMMIT_WIDTH_FRACTION = 0.27;
const FLICK_MIN_VELOCITY = 800;
const FLICK_MIN_DISTANCE = 48;

interface Drag {
  translationX: number;
  translationY: number;
  velocityX: number;
}

/** The swipe that a released drag commits, or null when the card springs back. Units are points and seconds. */
export function getSwipeAction(
  { translationX, translationY, velocityX }: Drag,
  cardWidth: number,
): SwipeAction | null {
  'worklet';
  const distance = Math.abs(translationX);
  const outwardVelocity = velocityX * Math.sign(translationX);
  const isVertical = Math.abs(translationY) > distance;
  const isFlickedBack = outwardVelocity <= -FLICK_MIN_VELOCITY;
  if (isVertical || isFlickedBack) return null;

  const isPastThreshold = distance > cardWidth * COMMIT_WIDTH_FRACTION;
  const isFlick = outwardVelocity >= FLICK_MIN_VELOCITY && distance >= FLICK_MIN_DISTANCE;
  if (!isPastThreshold && !isFlick) return null;
  return translationX > 0 ? 'like' : 'pass';
}
