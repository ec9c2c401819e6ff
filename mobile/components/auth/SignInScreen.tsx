import { View } from 'react-native';
import { FormFooter } from '@/components/forms/FormFooter';
import { Button, FormTextField, StepFrame, TextLink } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSignInForm } from '@/hooks/account/useSignInForm';
import { EmailField } from './EmailField';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { form, control, submit, busy, error, sendCode, isSendingCode } = useSignInForm();
  return (
    <StepFrame
      title="Welcome back"
      help="Sign in with your password, or with a code that we e-mail you."
      footer={<FormFooter label="Sign in" busy={busy} error={error} onSubmit={submit} />}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <FormTextField
        control={control}
        name="password"
        label="Password"
        kind="password"
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <View className="flex-row flex-wrap justify-between gap-2">
        <Button
          compact
          variant="secondary"
          label="E-mail me a code"
          busy={isSendingCode}
          onPress={sendCode}
        />
        <TextLink
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
        />
      </View>
    </StepFrame>
  );
}
