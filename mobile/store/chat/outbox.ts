import { createSelector } from '@reduxjs/toolkit';
import { MessageBody, type Match, type Message } from '@second-take/contract';
import { defineOutbox } from '@/store/outbox/define';
import type { Sender } from '@/store/outbox/run';
import { entryRemoved, type OutboxEntry } from '@/store/outbox/slice';
import type { AppThunk, RootState } from '@/store/types';
import { draftChanged, selectDraft } from './drafts';

interface MessagePayload {
  matchId: string;
  conversationId: string;
  body: string;
}

export type QueuedMessage = OutboxEntry<MessagePayload>;

export const messageOutbox = defineOutbox<MessagePayload>({
  kind: 'message',
  getPartitionKey: ({ conversationId }) => conversationId,
  maxAttempts: 5,
});

export const selectQueuedMessages = createSelector(
  [messageOutbox.selectEntries, (_: RootState, matchId: string) => matchId],
  (entries, matchId) => entries.filter(({ payload }) => payload.matchId === matchId),
);

export const sendQueuedMessage: Sender<MessagePayload> =
  ({ id: tempId, payload: { conversationId, body } }) =>
  (_dispatch, _getState, { services }) =>
    services.realtime.sendMessage({ type: 'message.send', tempId, conversationId, body });

/** Removes the entries of messages that the server has stored, even if their ack was lost. */
export const dequeueStoredMessages =
  (messages: Message[]): AppThunk<void> =>
  (dispatch, getState) => {
    for (const { id } of messageOutbox.selectEntries(getState())) {
      if (messages.some(({ tempId }) => tempId === id)) dispatch(entryRemoved(id));
    }
  };

/** Moves a valid draft to the outbox. It reads the store, so a double tap cannot enqueue it twice. */
export const enqueueDraft =
  ({ id: matchId, conversationId }: Match): AppThunk<void> =>
  (dispatch, getState) => {
    const { data: body } = MessageBody.safeParse(selectDraft(getState(), matchId));
    if (body === undefined) return;
    dispatch(messageOutbox.enqueue({ matchId, conversationId, body }));
    dispatch(draftChanged({ matchId, text: '' }));
  };
