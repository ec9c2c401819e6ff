import { selectMe } from '@/store/me/api';
import type { RootState } from '@/store/types';
import { selectIsSignedIn } from './slice';

type Stage = 'signedOut' | 'loading' | 'unconfirmed' | 'suspended' | 'setup' | 'member';

/** Determines which screens `RootNavigator` registers. */
export function selectStage(state: RootState): Stage {
  if (!selectIsSignedIn(state)) return 'signedOut';
  const me = selectMe(state);
  if (!me) return 'loading';
  if (!me.confirmed) return 'unconfirmed';
  if (me.status === 'suspended') return 'suspended';
  return me.setupStep ? 'setup' : 'member';
}
