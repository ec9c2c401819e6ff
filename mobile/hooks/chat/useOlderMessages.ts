import { useEffect, useEffectEvent, useState } from 'react';
import { fetchOlderMessages } from '@/store/chat/history';
import type { Conversation } from '@/store/chat/slice';
import { hasOlderMessages } from '@/store/chat/timeline';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** Loads the page before the cached messages. A failed request is retried after reconnecting. */
export function useOlderMessages(conversation: Conversation) {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<'idle' | 'loading' | 'failed'>('idle');
  const hasOlder = hasOlderMessages(conversation);

  function loadOlder() {
    if (!hasOlder || status === 'loading') return;
    setStatus('loading');
    dispatch(fetchOlderMessages(conversation.id)).then(
      () => setStatus('idle'),
      () => setStatus('failed'),
    );
  }

  const retryFailedRequest = useEffectEvent(() => {
    if (status === 'failed') loadOlder();
  });
  useEffect(() => {
    if (isOnline) retryFailedRequest();
  }, [isOnline]);

  return { hasOlder, hasFailed: status === 'failed', loadOlder };
}
