import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { signUp } from '@/store/session/thunks';
import { SignUpForm } from './SignUpForm';

/** Signs up again with the same date of birth. The server erases the abandoned account after 24 hours. */
export function CorrectEmailScreen({ navigation }: ScreenProps<'CorrectEmail'>) {
  const { email, dob } = useMe();
  const dispatch = useAppDispatch();
  return (
    <SignUpForm
      title="Fix your address"
      help="Correct it and enter your password again. We’ll send a new code there."
      submitLabel="Send a new code"
      initialEmail={email}
      onSubmit={async (credentials) => {
        await dispatch(signUp({ ...credentials, dob }));
        navigation.popTo('ConfirmEmail');
      }}
    />
  );
}
