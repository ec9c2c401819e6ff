import { View } from 'react-native';
import { useExitingSwipe } from '@/hooks/discover/useExitingSwipe';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { selectCards } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { CardStack } from './CardStack';
import { EmptyDeck } from './EmptyDeck';

export function Deck() {
  const cards = useAppSelector(selectCards);
  const exitingSwipe = useExitingSwipe();
  const [{ width }, onLayout] = useLayoutSize();
  return (
    <View testID="deck" onLayout={onLayout} className="mx-4 mb-3 flex-1">
      {cards.length === 0 && <EmptyDeck />}
      {width > 0 && <CardStack cards={cards} exitingSwipe={exitingSwipe} cardWidth={width} />}
    </View>
  );
}
