import { useEffect } from 'react';
import { useServices } from '@/context/services';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { useOutbox } from '@/hooks/useOutbox';
import { messageOutbox, sendQueuedMessage } from '@/store/chat/outbox';
import { connectSocket } from '@/store/chat/socket';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Keeps the socket open, and sends queued messages over it. */
export function useRealtime(): void {
  const dispatch = useAppDispatch();
  const { realtime, subscribeToNetwork } = useServices();
  const isActive = useAppIsActive();
  const isOnline = useAppSelector(selectIsOnline);

  // The socket stays open in the background, for local notifications, until the OS suspends the app.
  useEffect(() => dispatch(connectSocket()), [dispatch]);
  useOutbox(messageOutbox, sendQueuedMessage);

  // Suspension, or a switch between Wi-Fi and mobile data, can break the link without a close event.
  useEffect(() => {
    if (isActive && isOnline) realtime.checkConnection();
  }, [isActive, isOnline, realtime]);
  useEffect(() => subscribeToNetwork(realtime.checkConnection), [subscribeToNetwork, realtime]);
}
