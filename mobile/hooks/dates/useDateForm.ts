import { DatePlan, type DateEvent } from '@second-take/contract';
import { isEqual } from 'date-fns';
import { z } from 'zod';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useCancelDateMutation, useLogDateMutation, useMoveDateMutation } from '@/store/dates/api';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';
import { formatDatePlan } from '@/utils/dates';
import { getErrorMessage } from '@/utils/failure';
import { fromWallClock, toWallClock } from '@/utils/wallClock';

const dateFormSchema = DatePlan.extend({
  scheduledAt: z.iso
    .datetime({ local: true, error: 'Choose a day and time.' })
    .transform((wallClock) => fromWallClock(wallClock).toISOString())
    .pipe(DatePlan.shape.scheduledAt),
});

/** False when the server returned an existing date within 12 hours of `plan` instead of saving it. */
const matchesPlan = (date: DateEvent, plan: DatePlan) =>
  isEqual(date.scheduledAt, plan.scheduledAt) && (date.placeLabel ?? '') === plan.placeLabel;

/** Logs a date for `matchId`, or moves or cancels `existingDate`. Closes the screen on success. */
export function useDateForm(matchId: string, existingDate?: DateEvent) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [logDate] = useLogDateMutation();
  const [moveDate] = useMoveDateMutation();
  const [requestCancellation, cancellation] = useCancelDateMutation();

  function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  async function savePlan(body: DatePlan) {
    const request = existingDate
      ? moveDate({ params: { id: existingDate.id }, body })
      : logDate({ params: { id: matchId }, body });
    const date = await request.unwrap();
    if (!matchesPlan(date, body))
      dispatch(toastShown(`You two already have a date around then: ${formatDatePlan(date, new Date())}`));
    closeScreen();
  }

  async function cancelDate(dateId: string) {
    const result = await requestCancellation({ params: { id: dateId } });
    if (result.error) return;
    dispatch(toastShown('Date cancelled.'));
    closeScreen();
  }

  const defaultValues = {
    scheduledAt: existingDate ? toWallClock(existingDate.scheduledAt, 'datetime') : '',
    placeLabel: existingDate?.placeLabel ?? '',
  };
  const form = useSchemaForm(dateFormSchema, defaultValues, savePlan);
  const isCancelling = cancellation.isLoading || cancellation.isSuccess;

  return {
    ...form,
    hasUnsavedChanges: form.dirty && !form.busy && !isCancelling,
    cancelDate,
    isCancelling,
    cancellationError: getErrorMessage(cancellation.error),
  };
}
