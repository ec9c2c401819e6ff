import { useEffect, useMemo } from 'react';
import { AppState } from 'react-native';
import { useServices } from '@/context/services';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { permissionRequested, selectIsPermissionDue } from '@/store/notices/slice';
import { createPushGateway, getOrCreateDeviceToken, receiveNotice } from '@/store/notices/thunks';
import { useOpenNotice } from './useOpenNotice';

/** Connects the push gateway and the notification centre to the app. */
export function useNotices(): void {
  const dispatch = useAppDispatch();
  const { notices } = useServices();
  const gateway = useMemo(() => dispatch(createPushGateway()), [dispatch]);
  const openNotice = useOpenNotice();
  const isActive = useAppIsActive();
  const isOnline = useAppSelector(selectIsOnline);
  const isPermissionDue = useAppSelector(selectIsPermissionDue);

  useEffect(
    () =>
      gateway.onNotification((notice) => {
        void dispatch(receiveNotice(notice, { isAppActive: AppState.currentState !== 'background' }));
      }),
    [gateway, dispatch],
  );

  // Registration is idempotent, and a failed one is repeated on the next return to the foreground.
  useEffect(() => {
    if (isActive && isOnline) void Promise.allSettled([gateway.register(dispatch(getOrCreateDeviceToken()))]);
  }, [isActive, isOnline, gateway, dispatch]);

  useEffect(() => {
    if (!isPermissionDue || !isActive) return;
    dispatch(permissionRequested());
    void notices.requestPermission();
  }, [isPermissionDue, isActive, notices, dispatch]);

  useEffect(() => notices.subscribeToTaps(openNotice), [notices, openNotice]);

  // Notifications name other members, so they are dismissed when sign-out unmounts this hook.
  useEffect(() => () => void notices.dismissNotifications(), [notices]);
}
