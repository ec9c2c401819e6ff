import { LIMITS, MessageBody, textLength, type Match } from '@second-take/contract';
import { useRef } from 'react';
import { useServices } from '@/context/services';
import { draftChanged, selectDraft } from '@/store/chat/drafts';
import { enqueueDraft } from '@/store/chat/outbox';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

const TYPING_THROTTLE_MS = 3000;
const COUNTER_THRESHOLD = LIMITS.message - 100;

export function useComposer(match: Match) {
  const dispatch = useAppDispatch();
  const { realtime } = useServices();
  const draft = useAppSelector((state) => selectDraft(state, match.id));
  const typingSentAt = useRef(0);
  const validation = MessageBody.safeParse(draft);
  const length = textLength(draft);

  function changeDraft(text: string) {
    dispatch(draftChanged({ matchId: match.id, text }));
    if (text === '' || Date.now() - typingSentAt.current < TYPING_THROTTLE_MS) return;
    typingSentAt.current = Date.now();
    realtime.sendEvent({ type: 'typing', conversationId: match.conversationId });
  }

  function sendDraft() {
    typingSentAt.current = 0;
    dispatch(enqueueDraft(match));
  }

  return {
    draft,
    changeDraft,
    sendDraft,
    canSend: validation.success,
    isNearLimit: length >= COUNTER_THRESHOLD,
    error: length > 0 ? validation.error?.issues[0]?.message : undefined,
  };
}
