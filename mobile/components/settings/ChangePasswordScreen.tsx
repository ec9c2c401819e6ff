import { useState } from 'react';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { FormFooter } from '@/components/forms/FormFooter';
import { Group, Row, StepFrame } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useInlineAction } from '@/hooks/account/useInlineAction';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { changePassword, requestCode } from '@/store/session/thunks';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>) {
  const { email } = useMe();
  const dispatch = useAppDispatch();
  const [isCodeSent, setCodeSent] = useState(false);
  const [sendCode, codeRequest] = useInlineAction(async () => {
    await dispatch(requestCode(email));
    setCodeSent(true);
  });

  if (isCodeSent) {
    return (
      <NewPasswordForm
        email={email}
        onSubmit={async (values) => {
          await dispatch(changePassword({ ...values, email }));
          if (navigation.isFocused()) navigation.goBack();
        }}
      />
    );
  }
  return (
    <StepFrame
      title="Change your password"
      help="First, we make sure that it’s you."
      footer={<FormFooter {...codeRequest} label="Send the code" onSubmit={sendCode} />}
    >
      <Group>
        <Row icon="mail" label="We e-mail you a code" detail={email} />
        <Row
          icon="key"
          label="You choose a new password"
          detail="You stay signed in here. Your other devices are signed out."
        />
      </Group>
    </StepFrame>
  );
}
