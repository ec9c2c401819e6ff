import type { Verdict } from '@second-take/contract';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAppDispatch } from '@/store/hooks';
import { useDecideReportMutation } from '@/store/moderation/api';
import { toastShown } from '@/store/toast/slice';
import { getErrorMessage, toFailure } from '@/utils/failure';
import { VERDICT_RESULT_LABELS } from '@/utils/moderation';

/** Sends a verdict. `onClosed` is called once the report is closed, also if another moderator closed it first. */
export function useDecideReport(reportId: string, onClosed: () => void) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [requestDecision, { isLoading, error }] = useDecideReportMutation();

  async function decideReport(action: Verdict, mediaId?: string) {
    const result = await requestDecision({ params: { id: reportId }, body: { action, mediaId } });
    const failure = result.error && toFailure(result.error);
    if (!failure) {
      onClosed();
      dispatch(toastShown(`${VERDICT_RESULT_LABELS[action]}.`, 'success'));
      if (navigation.isFocused()) navigation.goBack();
    } else if (failure.code === 'already_decided') {
      onClosed();
      dispatch(toastShown(failure.message));
    }
  }

  return { decideReport, isDeciding: isLoading, errorMessage: getErrorMessage(error) };
}
