import type { Card } from '@second-take/contract';
import { useState } from 'react';
import { usePhotoPrefetch } from '@/hooks/discover/usePhotoPrefetch';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMe } from '@/hooks/useMe';
import type { Swipe } from '@/store/deck/slice';
import { SwipeCard } from './SwipeCard';

interface CardStackProps {
  cards: Card[];
  exitingSwipe: Swipe | null;
  cardWidth: number;
}

function describeSwipe({ card, action }: Swipe, nextCard: Card | undefined): string {
  const outcome = `${action === 'like' ? 'Liked' : 'Passed on'} ${card.displayName}.`;
  return nextCard ? `${outcome} Next: ${nextCard.displayName}, ${nextCard.age}.` : outcome;
}

/** Renders the next, top and exiting cards. Keys keep each card's player alive as its role changes. */
export function CardStack({ cards, exitingSwipe, cardWidth }: CardStackProps) {
  const [topCard, nextCard] = cards;
  const myInterestIds = useMe().profile.interests;
  const [bufferedUserId, setBufferedUserId] = useState<string | null>(null);
  const isTopBuffered = bufferedUserId === topCard?.userId;
  const sharedProps = { cardWidth, myInterestIds, onBuffered: setBufferedUserId };
  usePhotoPrefetch(cards, isTopBuffered);
  useAnnouncement(exitingSwipe ? describeSwipe(exitingSwipe, topCard) : undefined);

  return [
    // Mounting the next card during an exit would delay the top card's first frame.
    nextCard && !exitingSwipe && (
      <SwipeCard
        key={nextCard.userId}
        card={nextCard}
        videoMode={isTopBuffered ? 'preload' : 'poster'}
        {...sharedProps}
      />
    ),
    topCard && <SwipeCard key={topCard.userId} card={topCard} videoMode="play" {...sharedProps} />,
    exitingSwipe && (
      <SwipeCard
        key={exitingSwipe.card.userId}
        card={exitingSwipe.card}
        videoMode="preload"
        exitAction={exitingSwipe.action}
        {...sharedProps}
      />
    ),
  ];
}
