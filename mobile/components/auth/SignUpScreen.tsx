import type { ScreenProps } from '@/constants/routes';
import { useAppDispatch } from '@/store/hooks';
import { signUp } from '@/store/session/thunks';
import { SignUpForm } from './SignUpForm';

export function SignUpScreen({ route }: ScreenProps<'SignUp'>) {
  const { dob, email = '', code } = route.params;
  const dispatch = useAppDispatch();
  return (
    <SignUpForm
      title="Make your account"
      help="Your e-mail is for signing in. Other members never see it."
      submitLabel="Create account"
      initialEmail={email}
      onSubmit={(credentials) =>
        dispatch(signUp({ ...credentials, dob }, credentials.email === email ? code : undefined))
      }
    />
  );
}
