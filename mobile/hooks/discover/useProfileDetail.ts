import { useEffect, useState } from 'react';
import { selectIsOnline } from '@/store/connection/slice';
import { useGetProfileQuery, useRecordViewMutation } from '@/store/deck/api';
import { selectCard } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';

/** The profile query for `userId`, which starts from the deck's card. Records a view unless `isPreview`. */
export function useProfileDetail(userId: string, isPreview: boolean) {
  const query = useGetProfileQuery({ params: { userId } });
  // Kept in state, because a swipe removes the card from the deck before this screen has closed.
  const [deckCard] = useState(useAppSelector((state) => selectCard(state, userId)));
  const [recordView, { isSuccess: isViewRecorded }] = useRecordViewMutation();
  const shouldRecordView = useAppSelector(selectIsOnline) && !isPreview && !isViewRecorded;

  useEffect(() => {
    if (shouldRecordView) void recordView({ params: { userId } });
  }, [shouldRecordView, userId, recordView]);

  return { ...query, currentData: query.currentData ?? deckCard };
}
