import type { Me } from '@second-take/contract';

export type BrowsingRestriction = 'underageHold' | 'paused' | 'notLive';

/** Why `me` cannot browse Discover, or null when they can. */
export function getBrowsingRestriction(me: Me): BrowsingRestriction | null {
  if (me.underageHold) return 'underageHold';
  if (me.status !== 'active') return 'paused';
  return me.isLive ? null : 'notLive';
}
