import { endpoints } from '@second-take/contract';
import { FormFooter } from '@/components/forms/FormFooter';
import { FormTextField, StepFrame } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/store/hooks';
import { requestCode } from '@/store/session/thunks';

export function ForgotPasswordScreen({ navigation, route }: ScreenProps<'ForgotPassword'>) {
  const dispatch = useAppDispatch();
  const { control, submit, busy, error } = useSchemaForm(
    endpoints.requestCode.body,
    route.params,
    async ({ email }) => {
      await dispatch(requestCode(email));
      if (navigation.isFocused()) navigation.navigate('ResetPassword', { email });
    },
  );
  return (
    <StepFrame
      title="Reset your password"
      help="It happens. We’ll e-mail you a code, and you can choose a new one."
      footer={<FormFooter label="Send the code" busy={busy} error={error} onSubmit={submit} />}
    >
      <FormTextField
        control={control}
        name="email"
        label="E-mail"
        kind="email"
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </StepFrame>
  );
}
