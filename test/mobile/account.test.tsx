import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { UNDERAGE_MESSAGE } from '@second-take/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { AgeGateScreen } from '@/components/auth/AgeGateScreen';
import { ConfirmEmailScreen } from '@/components/auth/ConfirmEmailScreen';
import { ResetPasswordScreen } from '@/components/auth/ResetPasswordScreen';
import { SignInCodeScreen } from '@/components/auth/SignInCodeScreen';
import { SignInScreen } from '@/components/auth/SignInScreen';
import { SignUpScreen } from '@/components/auth/SignUpScreen';
import { ChangePasswordScreen } from '@/components/settings/ChangePasswordScreen';
import { MeScreen } from '@/components/settings/MeScreen';
import { messageOutbox } from '@/store/chat/outbox';
import { selectAutoplay, selectTheme } from '@/store/device/slice';
import { selectStage } from '@/store/session/stage';
import { buildId, buildMe } from '../app-logic/support/builders';
import { buildErrorReply } from './support/fakeServer';
import { renderApp } from './support/renderApp';
import { renderScreen } from './support/renderScreen';

const email = 'ana@example.com';
const RATE_LIMITED = buildErrorReply('too_fast', 'Try again in 15 minutes.');
const WRONG_CODE = buildErrorReply('wrong_code', 'That code is wrong.', { field: 'code' });

const getButton = (name) => screen.getByRole('button', { name });

describe('Age Gate', () => {
  async function submitBirthDate(birthDate) {
    jest.setSystemTime(new Date('2027-01-08T12:00Z'));
    const { user } = await renderScreen(AgeGateScreen, { me: null });
    await user.press(getButton('Date of birth'));
    const picker =
      Platform.OS === 'android'
        ? DateTimePickerAndroid.open.mock.lastCall[0]
        : screen.UNSAFE_getByType(DateTimePicker).props;
    await act(async () => picker.onValueChange({}, birthDate));
    await user.press(getButton('Continue'));
  }

  test('asks to confirm the age on the 18th birthday', async () => {
    await submitBirthDate(new Date(2009, 0, 8));
    expect(await screen.findByText('You’re 18')).toBeOnTheScreen();
  });

  test('refuses the day before the 18th birthday', async () => {
    await submitBirthDate(new Date(2009, 0, 9));
    expect(await screen.findByText(UNDERAGE_MESSAGE)).toBeOnTheScreen();
  });
});

describe('signing up and in', () => {
  test('Welcome opens the privacy page', async () => {
    const { user } = await renderApp({ me: null });
    await user.press(getButton('Privacy'));
    expect(await screen.findByText('What other members see')).toBeOnTheScreen();
  });

  test.each([
    ['E-mail', 'email', SignInScreen],
    ['Password', 'current-password', SignInScreen],
    ['Password', 'new-password', SignUpScreen],
    ['Code', Platform.select({ ios: 'one-time-code', android: 'email-otp' }), ResetPasswordScreen],
  ])('the %s field has the autofill hint %s', async (label, expectedHint, Screen) => {
    await renderScreen(Screen, { me: null, params: { email } });
    expect(screen.getByLabelText(label)).toHaveProp('autoComplete', expectedHint);
  });

  test.each([
    ['Sign in', 'logIn'],
    ['E-mail me a code', 'requestCode'],
  ])('"%s" shows a 429 message and keeps the input', async (buttonName, endpointName) => {
    const { user } = await renderScreen(SignInScreen, {
      me: null,
      handlers: { [endpointName]: RATE_LIMITED },
    });
    await user.paste(screen.getByLabelText('E-mail'), email);
    await user.paste(screen.getByLabelText('Password'), 'correct horse');

    await user.press(getButton(buttonName));

    expect(await screen.findByText(RATE_LIMITED.error.message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  });

  test('a wrong code is submitted once and shows its error', async () => {
    const { user, server } = await renderScreen(SignInCodeScreen, {
      me: null,
      params: { email },
      handlers: { verifyCode: WRONG_CODE },
    });

    await user.type(screen.getByLabelText('Code'), '1234567');

    expect(await screen.findByText(WRONG_CODE.error.message)).toBeOnTheScreen();
    expect(server.getRequests('verifyCode')).toMatchObject([{ body: { email, code: '123456' } }]);
  });

  test('sign-up with an expired code from sign-in continues to the code screen', async () => {
    const { user, store } = await renderScreen(SignUpScreen, {
      me: null,
      params: { email, code: '123456', dob: '1995-06-15' },
      handlers: {
        signUp: { accessToken: 'access', refreshToken: 'refresh', codeSent: true },
        verifyCode: WRONG_CODE,
        getMe: buildMe({ confirmed: false }),
      },
    });
    await user.paste(screen.getByLabelText('Password'), 'correct horse');

    await user.press(getButton('Create account'));

    await waitFor(() => expect(selectStage(store.getState())).toBe('unconfirmed'));
  });

  test('cancelling a sign-up deletes the unconfirmed account', async () => {
    const { user, server } = await renderScreen(ConfirmEmailScreen, {
      me: buildMe({ confirmed: false }),
      handlers: { deleteAccount: undefined },
    });

    await user.press(getButton('Close'));
    await user.press(getButton('Stop and erase'));

    await waitFor(() => expect(server.getRequests('deleteAccount')).toHaveLength(1));
  });
});

describe('Me', () => {
  test.each([
    ['Edit profile', 'EditProfile'],
    ['Preview', 'ProfileDetail'],
    ['Preferences', 'Preferences'],
    ['Location', 'Location'],
    ['Blocked people', 'Blocked'],
    ['Past matches', 'PastMatches'],
    ['Moderation', 'Moderation'],
    ['Subscription', 'Subscription'],
  ])('"%s" opens %s', async (label, routeName) => {
    const { user, navigations } = await renderScreen(MeScreen, { me: buildMe({ role: 'moderator' }) });
    await user.press(screen.getByText(label));
    expect(navigations).toMatchObject([{ name: routeName }]);
  });

  test('hides Moderation from a member', async () => {
    await renderScreen(MeScreen);
    expect(screen.queryByText('Moderation')).toBeNull();
  });

  test('a switch reverts and shows the error when saving fails', async () => {
    let sendReply;
    const updateSettings = () => new Promise((resolve) => (sendReply = resolve));
    const { user } = await renderScreen(MeScreen, { handlers: { updateSettings } });
    const getSwitch = () => screen.getByRole('switch', { name: 'Hide my distance' });
    await user.press(getSwitch());
    expect(getSwitch()).toBeChecked();

    sendReply(buildErrorReply('unavailable', 'Back in a minute.'));

    expect(await screen.findByText('Back in a minute.')).toBeOnTheScreen();
    expect(getSwitch()).not.toBeChecked();
  });

  test.each([
    ['Light', selectTheme, 'light'],
    ['Autoplay intros', selectAutoplay, false],
  ])('"%s" changes the device preference', async (label, selectPreference, expected) => {
    const { user, store } = await renderScreen(MeScreen);
    await user.press(screen.getByText(label));
    expect(selectPreference(store.getState())).toBe(expected);
  });

  test('signing out warns about an unsent message', async () => {
    const { user, store } = await renderScreen(MeScreen);
    act(() => void store.dispatch(messageOutbox.enqueue({ conversationId: buildId(200), body: 'Hi' })));

    await user.press(screen.getByText('Sign out'));

    expect(screen.getByText(/Still on this phone: 1 message\./)).toBeOnTheScreen();
  });

  test('support shows the address when no mail app is installed', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
    const { user } = await renderScreen(MeScreen);

    await user.press(screen.getByText('Write to support'));

    expect(await screen.findByText(/You can write to help@example.com/)).toBeOnTheScreen();
  });

  test('Change password shows a 429 message', async () => {
    const { user } = await renderScreen(ChangePasswordScreen, { handlers: { requestCode: RATE_LIMITED } });
    await user.press(getButton('Send the code'));
    expect(await screen.findByText(RATE_LIMITED.error.message)).toBeOnTheScreen();
  });
});

describe('a suspended member', () => {
  const me = buildMe({ status: 'suspended', suspensionReason: 'harassment' });

  test('sees the reason and the support address', async () => {
    await renderApp({ me });
    expect(await screen.findByText(/you harassed another member/)).toBeOnTheScreen();
    expect(screen.getByText(me.supportEmail)).toBeOnTheScreen();
  });

  test('can delete the account', async () => {
    const { user } = await renderApp({ me, handlers: { deleteAccount: undefined } });

    await user.press(await screen.findByText('Delete account'));
    await user.press(getButton('Delete my account'));
    await user.press(getButton('Delete for good'));

    expect(await screen.findByText('Get started')).toBeOnTheScreen();
  });
});
