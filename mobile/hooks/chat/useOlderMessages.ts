import { addListener } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { fetchOlderMessages } from '@/store/chat/history';
import type { Conversation } from '@/store/chat/slice';
import { hasOlderMessages } from '@/store/chat/timeline';
import { reconnected } from '@/store/events';
import { useAppStore } from '@/store/hooks';

/** Loads the page before the cached messages. A failed request is retried after reconnecting. */
export function useOlderMessages(conversation: Conversation) {
  const { dispatch } = useAppStore();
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
  useEffect(
    () => dispatch(addListener({ actionCreator: reconnected, effect: () => retryFailedRequest() })),
    [dispatch],
  );

  return { hasOlder, hasFailed: status === 'failed', loadOlder };
}
