import { Linking } from 'react-native';
import { Row } from '@/components/ui';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';

export function SupportRow({ email }: { email: string }) {
  const dispatch = useAppDispatch();

  function openMailApp() {
    // `openURL` rejects when no mail app is installed.
    Linking.openURL(`mailto:${email}`).catch(() =>
      dispatch(toastShown(`We couldn’t open a mail app. You can write to ${email}.`)),
    );
  }

  return <Row icon="help-buoy" label="Write to support" detail={email} onPress={openMailApp} />;
}
