import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, InlineNotice } from '@/components/ui';
import { useInlineAction } from '@/hooks/account/useInlineAction';
import { useAppDispatch } from '@/store/hooks';
import { requestCode } from '@/store/session/thunks';
import { toastShown } from '@/store/toast/slice';

/** The "Send again" button and its error. `children` are more buttons for the same row. */
export function ResendCode({ email, children }: { email: string; children?: ReactNode }) {
  const dispatch = useAppDispatch();
  const [resendCode, { busy, error }] = useInlineAction(async () => {
    await dispatch(requestCode(email));
    dispatch(toastShown('A new code is on its way.', 'success'));
  });
  return (
    <View className="gap-3">
      <InlineNotice tone="error" message={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          compact
          variant="secondary"
          icon="refresh"
          label="Send again"
          busy={busy}
          onPress={resendCode}
        />
        {children}
      </View>
    </View>
  );
}
