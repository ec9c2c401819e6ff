import { useIsFocused } from '@react-navigation/native';
import type { Match } from '@second-take/contract';
import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { markConversationRead } from '@/store/chat/receipts';
import {
  conversationClosed,
  conversationOpened,
  selectConversation,
  type Conversation,
} from '@/store/chat/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

/** While the screen is visible, keeps the conversation of `match` open and marks its messages as read. */
export function useOpenConversation(match: Match): Conversation | undefined {
  const { conversationId } = match;
  const dispatch = useAppDispatch();
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const lastSeq = conversation?.messages.at(-1)?.seq;
  const isFocused = useIsFocused();
  const isVisible = useAppIsActive() && isFocused;

  const openConversation = useEffectEvent(() => dispatch(conversationOpened(match)));
  useLayoutEffect(() => {
    if (!isVisible) return;
    openConversation();
    return () => void dispatch(conversationClosed(conversationId));
  }, [isVisible, conversationId, dispatch]);

  useEffect(() => {
    if (isVisible && lastSeq !== undefined) dispatch(markConversationRead(conversationId, lastSeq));
  }, [isVisible, conversationId, lastSeq, dispatch]);

  return conversation;
}
