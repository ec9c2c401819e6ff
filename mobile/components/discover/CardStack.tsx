import type { Card } from '@second-take/contract';
import { usePhotoPrefetch } from '@/hooks/discover/usePhotoPrefetch';
import { usePreloadLevel } from '@/hooks/discover/usePreloadLevel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMe } from '@/hooks/useMe';
import type { Swipe } from '@/store/deck/slice';
import { PRELOAD_LEVEL } from '@/utils/preloading';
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
  const { preloadLevel, reportForwardBuffer } = usePreloadLevel(topCard?.userId);
  const canPreloadImages = preloadLevel >= PRELOAD_LEVEL.images;
  const sharedProps = { cardWidth, myInterestIds, onForwardBuffer: reportForwardBuffer };
  usePhotoPrefetch(cards, canPreloadImages);
  useAnnouncement(exitingSwipe ? describeSwipe(exitingSwipe, topCard) : undefined);

  return [
    // Mounting the next card during an exit would delay the top card's first frame.
    nextCard && !exitingSwipe && (
      <SwipeCard
        key={nextCard.userId}
        card={nextCard}
        videoMode={preloadLevel >= PRELOAD_LEVEL.nextIntro ? 'preload' : 'poster'}
        shouldPreloadPoster={canPreloadImages}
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
