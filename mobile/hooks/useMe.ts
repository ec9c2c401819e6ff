import type { Me } from '@second-take/contract';
import { useState } from 'react';
import { useAppSelector } from '@/store/hooks';
import { selectMe } from '@/store/me/api';

/** The signed-in member. After sign-out it returns the last value until the screen unmounts. */
export function useMe(): Me {
  const cachedMe = useAppSelector(selectMe);
  const [lastKnownMe, setLastKnownMe] = useState(cachedMe);
  if (cachedMe && cachedMe !== lastKnownMe) setLastKnownMe(cachedMe);

  const me = cachedMe ?? lastKnownMe;
  if (!me) throw new Error('useMe requires a cached GET /me response.');
  return me;
}
