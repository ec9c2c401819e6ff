import { View } from 'react-native';
import { EmptyState, ErrorState, Loading, Skeleton } from '@/components/ui';
import { selectIsOnline } from '@/store/connection/slice';
import { deckInvalidated, selectDeckFailure, selectHasMoreCards } from '@/store/deck/slice';
import { selectQueuedSwipeCount } from '@/store/deck/swipes';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { formatCount } from '@/utils/text';
import { DeckMessage } from './DeckMessage';
import { NoCandidates } from './NoCandidates';

function CardSkeleton() {
  return (
    <Loading>
      <View className="flex-1 flex-row items-end gap-4 rounded-card bg-group p-4">
        <View className="flex-1 gap-3">
          <Skeleton className="h-7 w-1/2 rounded-full" />
          <Skeleton className="h-9 w-2/3 rounded-full" />
          <Skeleton className="h-4 w-5/6 rounded-full" />
          <Skeleton className="h-7 w-full rounded-full" />
        </View>
        <View className="gap-3">
          <Skeleton className="h-14 w-14 rounded-full" />
          <Skeleton className="h-14 w-14 rounded-full" />
        </View>
      </View>
    </Loading>
  );
}

function OfflineState() {
  const queuedCount = useAppSelector(selectQueuedSwipeCount);
  const queueNote = queuedCount > 0 ? ` We’ll send your ${formatCount(queuedCount, 'swipe')} then too.` : '';
  return (
    <EmptyState
      icon="cloud-offline"
      title="That’s everyone for now"
      message={`More people will load when you’re back online.${queueNote}`}
    />
  );
}

/** Explains why there is no card: offline, a failed request, still loading, or no candidates. */
export function EmptyDeck() {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const failure = useAppSelector(selectDeckFailure);
  const hasMoreCards = useAppSelector(selectHasMoreCards);
  const reloadDeck = () => dispatch(deckInvalidated());

  function renderState() {
    if (!isOnline) return <OfflineState />;
    if (failure) return <ErrorState error={failure} onRetry={reloadDeck} />;
    if (hasMoreCards) return <CardSkeleton />;
    return <NoCandidates onReload={reloadDeck} />;
  }

  return <DeckMessage>{renderState()}</DeckMessage>;
}
