import type { Match, Message } from '@second-take/contract';
import { selectConversation } from '@/store/chat/slice';
import type { AppThunk, RootState } from '@/store/types';
import { isOwnMessage, mergeMessages } from '@/utils/messageHistory';
import { CONVERSATIONS_FILTER, MATCH_LIST_TAG, matchesApi, NEW_MATCHES_FILTER } from './api';
import { selectIsFetchingMatches, selectListedMatches } from './selectors';

type Page = { items: Match[]; unreadTotal: number };
type Filter = typeof CONVERSATIONS_FILTER | typeof NEW_MATCHES_FILTER;

export const refetchMatchLists = () => matchesApi.util.invalidateTags([MATCH_LIST_TAG]);

/** A pending response may predate a socket event, and would overwrite the update for that event. */
export const refetchPendingMatchLists = (): AppThunk<void> => (dispatch, getState) => {
  if (selectIsFetchingMatches(getState())) dispatch(refetchMatchLists());
};

const updateList = (filter: Filter, updatePages: (pages: Page[]) => void) =>
  matchesApi.util.updateQueryData('listMatches', filter, ({ pages }) => updatePages(pages));

function addToUnreadTotal([firstPage]: Page[], count: number) {
  if (firstPage) firstPage.unreadTotal = Math.max(0, firstPage.unreadTotal + count);
}

function removeFromPages(pages: Page[], matchId: string) {
  for (const page of pages) {
    const match = page.items.find(({ id }) => id === matchId);
    if (!match) continue;
    page.items = page.items.filter(({ id }) => id !== matchId);
    addToUnreadTotal(pages, -match.unreadCount);
  }
}

const findByConversation = (state: RootState, conversationId: string) =>
  selectListedMatches(state).find((match) => match.conversationId === conversationId);

export const removeCachedMatch =
  (matchId: string): AppThunk<void> =>
  (dispatch) => {
    dispatch(updateList(CONVERSATIONS_FILTER, (pages) => removeFromPages(pages, matchId)));
    dispatch(updateList(NEW_MATCHES_FILTER, (pages) => removeFromPages(pages, matchId)));
    // Screens that outlive the match, such as Rate Your Date, still show its profile.
    dispatch(
      matchesApi.util.updateQueryData('getMatch', { params: { id: matchId } }, (match) => ({
        ...match,
        lastMessage: null,
      })),
    );
  };

/** Moves the conversation of `message` to the top. Refetches if it is not loaded, or a message was missed. */
export const applyLastMessage =
  (message: Message): AppThunk<void> =>
  (dispatch, getState) => {
    const match = findByConversation(getState(), message.conversationId);
    const expectedSeq = (match?.lastMessage?.seq ?? 0) + 1;
    if (message.seq < expectedSeq) return;
    if (!match || message.seq > expectedSeq) {
      dispatch(refetchMatchLists());
      return;
    }

    const unreadCount = match.unreadCount + (isOwnMessage(message) ? 0 : 1);
    dispatch(
      updateList(CONVERSATIONS_FILTER, (pages) => {
        removeFromPages(pages, match.id);
        pages[0]?.items.unshift({ ...match, lastMessage: message, unreadCount });
        addToUnreadTotal(pages, unreadCount);
      }),
    );
    dispatch(updateList(NEW_MATCHES_FILTER, (pages) => removeFromPages(pages, match.id)));
  };

/** The number of messages after `upTo` that are not known to be my own. */
function countIncomingAfter(state: RootState, lastMessage: Message, upTo: number): number {
  const cachedMessages = selectConversation(state, lastMessage.conversationId)?.messages ?? [];
  const ownMessages = mergeMessages(cachedMessages, [lastMessage])
    .filter(isOwnMessage)
    .filter(({ seq }) => seq > upTo && seq <= lastMessage.seq);
  return Math.max(0, lastMessage.seq - upTo - ownMessages.length);
}

/** Lowers the unread count of a conversation that I have read up to message number `upTo`. */
export const applyReadCursor =
  (conversationId: string, upTo: number): AppThunk<void> =>
  (dispatch, getState) => {
    const match = findByConversation(getState(), conversationId);
    if (!match) {
      dispatch(refetchMatchLists());
      return;
    }
    if (!match.lastMessage) return;
    const readCount = match.unreadCount - countIncomingAfter(getState(), match.lastMessage, upTo);
    if (readCount <= 0) return;

    dispatch(
      updateList(CONVERSATIONS_FILTER, (pages) => {
        const cachedMatch = pages.flatMap(({ items }) => items).find(({ id }) => id === match.id);
        if (cachedMatch) cachedMatch.unreadCount -= readCount;
        addToUnreadTotal(pages, -readCount);
      }),
    );
  };
