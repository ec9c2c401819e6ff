import { endpoints } from '@second-take/contract';
import type { AppThunk } from '@/store/types';
import { getLastContiguousSeq } from '@/utils/messageHistory';
import { historyTruncated, pageLoaded, selectConversation, type Conversation } from './slice';

/** Fills the gap after the cached messages. If it exceeds one page, the latest page replaces them. */
export const fetchMissedMessages =
  ({ id: conversationId, messages }: Conversation): AppThunk =>
  async (dispatch, _getState, { client }) => {
    const params = { id: conversationId };
    const after = getLastContiguousSeq(messages);
    const nextPage = await client.callEndpoint(endpoints.listMessages, { params, query: { after } });
    if (!nextPage.hasMore) {
      dispatch(pageLoaded({ conversationId, ...nextPage }));
      return;
    }

    const latestPage = await client.callEndpoint(endpoints.listMessages, { params, query: {} });
    dispatch(pageLoaded({ conversationId, ...latestPage }));
    dispatch(historyTruncated({ conversationId, firstSeq: latestPage.items[0]?.seq ?? 0 }));
  };

export const fetchOlderMessages =
  (conversationId: string): AppThunk =>
  async (dispatch, getState, { client }) => {
    const getFirstSeq = () => selectConversation(getState(), conversationId)?.messages[0]?.seq;
    const before = getFirstSeq();
    const page = await client.callEndpoint(endpoints.listMessages, {
      params: { id: conversationId },
      query: { before },
    });
    // If the history was truncated during the request, `page` is no longer adjacent to it.
    if (getFirstSeq() === before) dispatch(pageLoaded({ conversationId, ...page }));
  };
