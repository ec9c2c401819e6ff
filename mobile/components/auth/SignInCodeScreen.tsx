import type { ScreenProps } from '@/constants/routes';
import { useNoAccountRedirect } from '@/hooks/account/useNoAccountRedirect';
import { useAppDispatch } from '@/store/hooks';
import { verifyCode } from '@/store/session/thunks';
import { getCodeInstructions } from '@/utils/mailedCode';
import { CodeForm } from './CodeForm';
import { ResendCode } from './ResendCode';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const redirectIfNoAccount = useNoAccountRedirect(email);

  const signInWithCode = (code: string) =>
    dispatch(verifyCode({ email, code })).catch((error: unknown) => redirectIfNoAccount(error, code));

  return (
    <CodeForm title="Check your e-mail" help={getCodeInstructions(email)} onSubmit={signInWithCode}>
      <ResendCode email={email} />
    </CodeForm>
  );
}
