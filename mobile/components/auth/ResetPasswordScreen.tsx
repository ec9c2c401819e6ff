import type { ScreenProps } from '@/constants/routes';
import { useNoAccountRedirect } from '@/hooks/account/useNoAccountRedirect';
import { useAppDispatch } from '@/store/hooks';
import { resetPassword } from '@/store/session/thunks';
import { NewPasswordForm } from './NewPasswordForm';

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const redirectIfNoAccount = useNoAccountRedirect(email);
  return (
    <NewPasswordForm
      email={email}
      onSubmit={({ code, password }) =>
        dispatch(resetPassword({ email, code, password })).catch((error: unknown) =>
          redirectIfNoAccount(error, code),
        )
      }
    />
  );
}
