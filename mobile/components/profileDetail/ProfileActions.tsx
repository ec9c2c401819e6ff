import type { Card, SwipeAction } from '@second-take/contract';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectListedMatches } from '@/store/matches/selectors';
import { toastShown } from '@/store/toast/slice';
import { selectListedView } from '@/store/views/api';
import { isolateBidiText } from '@/utils/text';
import { SwipeButtons } from './SwipeButtons';

/** Like and Pass, or a link to the chat if `card` is already a match. */
export function ProfileActions({ card, isFromDeck }: { card: Card; isFromDeck: boolean }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const listedMatch = useAppSelector(selectListedMatches).find(
    ({ profile }) => profile.userId === card.userId,
  );
  const listedView = useAppSelector((state) => selectListedView(state, card.userId));
  // An older match may be beyond the loaded pages of Chats.
  const matchId = listedMatch?.id ?? listedView?.matchId;

  function handleSwiped(action: SwipeAction) {
    navigation.goBack();
    // In the deck, the card's exit animation is the confirmation.
    if (isFromDeck) return;
    const verb = action === 'like' ? 'liked' : 'passed on';
    dispatch(toastShown(`You ${verb} ${isolateBidiText(card.displayName)}.`, 'success'));
  }

  if (!matchId) return <SwipeButtons card={card} onSwiped={handleSwiped} />;

  return (
    <View className="px-5 py-3">
      <Button
        icon="chatbubble"
        label="Send a message"
        onPress={() => navigation.replace('Chat', { matchId })}
      />
    </View>
  );
}
