import AgeGate from '@/app/routes/AgeGate';
import ConfirmEmail from '@/app/routes/ConfirmEmail';
import CorrectEmail from '@/app/routes/CorrectEmail';
import ForgotPassword from '@/app/routes/ForgotPassword';
import ResetPassword from '@/app/routes/ResetPassword';
import SignIn from '@/app/routes/SignIn';
import SignInCode from '@/app/routes/SignInCode';
import SignUp from '@/app/routes/SignUp';
import Welcome from '@/app/routes/Welcome';
import { FADE_OPTIONS, Stack } from '@/app/stack';

export const authFlow = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={Welcome} options={FADE_OPTIONS} />
    <Stack.Screen name="AgeGate" component={AgeGate} />
    <Stack.Screen name="SignUp" component={SignUp} />
    <Stack.Screen name="SignIn" component={SignIn} />
    <Stack.Screen name="SignInCode" component={SignInCode} />
    <Stack.Screen name="ForgotPassword" component={ForgotPassword} />
    <Stack.Screen name="ResetPassword" component={ResetPassword} />
  </Stack.Group>
);

export const confirmFlow = (
  <Stack.Group>
    <Stack.Screen name="ConfirmEmail" component={ConfirmEmail} />
    <Stack.Screen name="CorrectEmail" component={CorrectEmail} />
  </Stack.Group>
);
