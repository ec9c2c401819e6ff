import { Email, endpoints } from '@second-take/contract';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useAppDispatch } from '@/store/hooks';
import { logIn, requestCode } from '@/store/session/thunks';
import { toFailure } from '@/utils/failure';

/** One form with two actions: `submit` uses the password, and `sendCode` needs only the e-mail field. */
export function useSignInForm() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const schemaForm = useSchemaForm(endpoints.logIn.body, { email: '', password: '' }, (credentials) =>
    dispatch(logIn(credentials)),
  );
  const { form } = schemaForm;

  const [sendCode, isSendingCode] = useAsyncAction(async () => {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = Email.parse(form.getValues('email'));
    try {
      await dispatch(requestCode(email));
      if (navigation.isFocused()) navigation.navigate('SignInCode', { email });
    } catch (error) {
      form.setError('root', { message: toFailure(error).message });
    }
  });

  return { ...schemaForm, sendCode, isSendingCode };
}
