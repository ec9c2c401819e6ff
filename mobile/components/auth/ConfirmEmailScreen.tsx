import { useState } from 'react';
import { Button, Confirmation, Sheet } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useInlineAction } from '@/hooks/account/useInlineAction';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectHasCodeDeliveryFailed } from '@/store/session/slice';
import { deleteAccount, verifyCode } from '@/store/session/thunks';
import { toastShown } from '@/store/toast/slice';
import { getCodeInstructions } from '@/utils/mailedCode';
import { CodeForm } from './CodeForm';
import { ResendCode } from './ResendCode';

const EXISTING_ACCOUNT_MESSAGE =
  'You already had an account with this address, so we signed you in to it. Its password and profile are unchanged.';

export function ConfirmEmailScreen({ navigation }: ScreenProps<'ConfirmEmail'>) {
  const { id: accountId, email } = useMe();
  const dispatch = useAppDispatch();
  const hasDeliveryFailed = useAppSelector(selectHasCodeDeliveryFailed);
  const [isCancelling, setCancelling] = useState(false);
  const [cancelSignUp, cancellation] = useInlineAction(() => dispatch(deleteAccount()));

  const closeSheet = () => setCancelling(false);

  async function confirmEmail(code: string) {
    const { existingAccount } = await dispatch(verifyCode({ email, code }));
    if (existingAccount) dispatch(toastShown(EXISTING_ACCOUNT_MESSAGE));
  }

  return (
    <CodeForm
      // Correcting the address creates a new account, which resets the form and its errors.
      key={accountId}
      title={hasDeliveryFailed ? 'No code yet' : 'Check your e-mail'}
      help={
        hasDeliveryFailed
          ? `We couldn’t send a code to ${email}. Check the address, or send it again in a minute.`
          : getCodeInstructions(email)
      }
      exit="close"
      onExit={() => setCancelling(true)}
      onSubmit={confirmEmail}
    >
      <ResendCode email={email}>
        <Button
          compact
          variant="secondary"
          label="Wrong address?"
          onPress={() => navigation.navigate('CorrectEmail')}
        />
      </ResendCode>
      <Sheet open={isCancelling} label="Cancel sign-up" onClose={closeSheet}>
        <Confirmation
          {...cancellation}
          danger
          icon="close-circle"
          title="Stop signing up?"
          message="We’ll erase your address, password and date of birth. You can start again any time."
          confirmLabel="Stop and erase"
          cancelLabel="Keep going"
          onConfirm={cancelSignUp}
          onCancel={closeSheet}
        />
      </Sheet>
    </CodeForm>
  );
}
