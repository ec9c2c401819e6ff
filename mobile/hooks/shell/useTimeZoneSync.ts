import { useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { syncTimeZone } from '@/store/me/thunks';

export function useTimeZoneSync(): void {
  const dispatch = useAppDispatch();
  const isAppActive = useAppIsActive();
  const isOnline = useAppSelector(selectIsOnline);
  useEffect(() => {
    if (isAppActive && isOnline) void dispatch(syncTimeZone());
  }, [isAppActive, isOnline, dispatch]);
}
