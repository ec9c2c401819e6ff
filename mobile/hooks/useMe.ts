import type { Me } from '@second-take/contract';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectMe } from '@/store/me/api';

/** The signed-in member. After sign-out it returns the last value until the screen unmounts. */
export function useMe(): Me {
  const current = useAppSelector(selectMe);
  const [lastKnown, setLastKnown] = useState(current);
  if (current && current !== lastKnown) setLastKnown(current);

  const me = current ?? lastKnown;
  if (!me) throw new Error('useMe requires a cached GET /me response.');
  return me;
}
