import { createTransform } from 'redux-persist';
import type { Conversation } from './slice';

const MAX_MESSAGES_PER_CONVERSATION = 100;

// At most 1.5 MB as escaped UTF-8. Android cannot read a stored value over 2 MB.
const MAX_JSON_LENGTH = 500_000;

/** The latest messages of the most recently opened conversations, within `MAX_JSON_LENGTH`. */
function limitPersistedHistory(conversations: Conversation[]): Conversation[] {
  const persisted: Conversation[] = [];
  let jsonLength = 0;
  for (const conversation of conversations) {
    const truncated = {
      ...conversation,
      messages: conversation.messages.slice(-MAX_MESSAGES_PER_CONVERSATION),
    };
    jsonLength += JSON.stringify(truncated).length;
    if (jsonLength > MAX_JSON_LENGTH) break;
    persisted.push(truncated);
  }
  return persisted;
}

export const chatPersistOptions = {
  version: 1,
  whitelist: ['conversations'],
  transforms: [createTransform(limitPersistedHistory, null, { whitelist: ['conversations'] })],
};
