import { useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { syncTimeZone } from '@/store/me/thunks';

export function useTimeZoneSync(): void {
  const dispatch = useAppDispatch();
  const active = useAppIsActive();
  const online = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (active && online) void dispatch(syncTimeZone());
  }, [active, online, dispatch]);
}
