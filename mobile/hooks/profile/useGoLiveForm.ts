import { usePreferencesForm } from '@/hooks/discover/usePreferencesForm';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useGoLiveMutation } from '@/store/me/api';
import { toastShown } from '@/store/toast/slice';
import { selectPendingIntro } from '@/store/uploads/selectors';

/** Saves the preferences, then finishes setup. The server's error names anything that is still missing. */
export function useGoLiveForm() {
  const dispatch = useAppDispatch();
  const [goLive] = useGoLiveMutation();
  const isIntroMissing = useMe().missing.includes('video');
  const hasPendingIntro = useAppSelector((state) => selectPendingIntro(state) !== null);

  const form = usePreferencesForm(async () => {
    const { status } = await goLive().unwrap();
    if (status === 'active')
      dispatch(toastShown('You’re live. People nearby can see your intro.', 'success'));
  });
  return { ...form, isWaitingForIntro: isIntroMissing && hasPendingIntro };
}
