import type { DateEvent, RatingAnswer } from '@second-take/contract';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRateDateMutation } from '@/store/dates/api';
import { mutualYesReceived } from '@/store/dates/slice';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';
import { getErrorMessage } from '@/utils/failure';

/** Saves an answer and returns to the chat. After `no`, the screen stays open to offer Unmatch and Report. */
export function useRateDate({ id: dateId, matchId, mutual: wasMutual }: DateEvent, hasMatchEnded: boolean) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [rateDate, { data: ratedDate, originalArgs, isLoading, error }] = useRateDateMutation();

  function closeScreen() {
    if (!navigation.isFocused()) return;
    if (hasMatchEnded) navigation.goBack();
    else navigation.popTo('Chat', { matchId });
  }

  async function saveAnswer(answer: RatingAnswer) {
    const { data } = await rateDate({ params: { id: dateId }, body: { answer } });
    if (!data || answer === 'no') return;
    closeScreen();
    if (data.mutual && !wasMutual) dispatch(mutualYesReceived({ dateId, matchId }));
    else dispatch(toastShown('Saved. Your answer is private.', 'success'));
  }

  return {
    saveAnswer,
    closeScreen,
    pendingAnswer: isLoading ? originalArgs?.body.answer : undefined,
    hasAnsweredNo: ratedDate?.myAnswer === 'no',
    errorMessage: getErrorMessage(error),
  };
}
