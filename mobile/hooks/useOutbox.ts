import { useEffect } from 'react';
import { useAppStore } from '@/store/hooks';
import type { Outbox } from '@/store/outbox/define';
import { runOutbox, type Sender } from '@/store/outbox/run';

/** Sends the entries of `outbox` while mounted. `sendEntry` must be referentially stable. */
export function useOutbox<Payload>(outbox: Outbox<Payload>, sendEntry: Sender<Payload>): void {
  const store = useAppStore();
  useEffect(() => runOutbox(store, outbox, sendEntry), [store, outbox, sendEntry]);
}
