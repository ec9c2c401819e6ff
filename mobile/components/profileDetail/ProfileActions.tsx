import type { Card } from '@second-take/contract';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppSelector } from '@/store/hooks';
import { selectListedMatches } from '@/store/matches/selectors';
import { SwipeButtons } from './SwipeButtons';

/** Like and Pass, or a link to the chat if `card` is already a match. */
export function ProfileActions({ card }: { card: Card }) {
  const navigation = useAppNavigation();
  const match = useAppSelector(selectListedMatches).find(({ profile }) => profile.userId === card.userId);
  if (!match) return <SwipeButtons card={card} onSwiped={() => navigation.goBack()} />;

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
