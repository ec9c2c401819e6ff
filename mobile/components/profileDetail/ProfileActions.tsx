import type { Card, SwipeAction } from '@second-take/contract';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectListedMatches } from '@/store/matches/selectors';
import { toastShown } from '@/store/toast/slice';
import { isolateBidiText } from '@/utils/text';
import { SwipeButtons } from './SwipeButtons';

/** Like and Pass, or a link to the chat if `card` is already a match. */
export function ProfileActions({ card, isFromDeck }: { card: Card; isFromDeck: boolean }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const match = useAppSelector(selectListedMatches).find(({ profile }) => profile.userId === card.userId);

  function handleSwiped(action: SwipeAction) {
    navigation.goBack();
    // In the deck, the card's exit animation is the confirmation.
    if (isFromDeck) return;
    const verb = action === 'like' ? 'liked' : 'passed on';
    dispatch(toastShown(`You ${verb} ${isolateBidiText(card.displayName)}.`, 'success'));
  }

  if (!match) return <SwipeButtons card={card} onSwiped={handleSwiped} />;

  return (
    <View className="px-5 py-3">
      <Button
        icon="chatbubble"
        label="Send a message"
        onPress={() => navigation.replace('Chat', { matchId: match.id })}
      />
    </View>
  );
}
