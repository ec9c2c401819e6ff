import { collectExport, endpoints, type InputOf, type Tokens } from '@second-take/contract';
import type { ApiClient } from '@/services/api/client';
import { signedOut } from '@/store/events';
import { refetchMe } from '@/store/me/thunks';
import { toastShown } from '@/store/toast/slice';
import type { AppDispatch, AppThunk } from '@/store/types';
import { toWallClock } from '@/utils/wallClock';
import { codeDeliveryReported, signedIn } from './slice';

const PASSWORD_CHANGED_MESSAGE = 'Password changed. Your other devices are signed out.';

type BodyOf<Name extends 'signUp' | 'logIn' | 'verifyCode' | 'resetPassword'> = InputOf<
  (typeof endpoints)[Name]
>['body'];

/** These calls bypass RTK Query, so that no password or token ever enters the store. */
const createSignInThunk =
  <Reply extends Tokens>(
    requestTokens: (client: ApiClient, dispatch: AppDispatch) => Promise<Reply>,
  ): AppThunk<Promise<Omit<Reply, keyof Tokens>>> =>
  async (dispatch, _, { client }) => {
    const { accessToken, refreshToken, ...rest } = await requestTokens(client, dispatch);
    await client.startSession({ accessToken, refreshToken });
    // If this fails, the tokens are still valid and the `loading` stage offers a retry.
    await Promise.allSettled([dispatch(refetchMe())]);
    dispatch(signedIn());
    return rest;
  };

/** `code`, from a code sign-in that returned `no_account`, confirms the new account without a second prompt. */
export const signUp = (body: BodyOf<'signUp'>, code?: string) =>
  createSignInThunk(async (client, dispatch) => {
    const { codeSent, ...unconfirmedTokens } = await client.callEndpoint(endpoints.signUp, { body });
    dispatch(codeDeliveryReported(codeSent));
    if (code === undefined) return unconfirmedTokens;

    await client.startSession(unconfirmedTokens);
    // If `code` has expired, the account stays unconfirmed and the member enters the code just mailed.
    return client
      .callEndpoint(endpoints.verifyCode, { body: { email: body.email, code } })
      .catch(() => unconfirmedTokens);
  });

export const requestCode =
  (email: string): AppThunk =>
  async (dispatch, _, { client }) => {
    await client.callEndpoint(endpoints.requestCode, { body: { email } });
    dispatch(codeDeliveryReported(true));
  };

export const logIn = (body: BodyOf<'logIn'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.logIn, { body }));

export const verifyCode = (body: BodyOf<'verifyCode'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.verifyCode, { body }));

export const resetPassword =
  (body: BodyOf<'resetPassword'>): AppThunk =>
  async (dispatch) => {
    await dispatch(createSignInThunk((client) => client.callEndpoint(endpoints.resetPassword, { body })));
    dispatch(toastShown(PASSWORD_CHANGED_MESSAGE, 'success'));
  };

/** `resetPassword` for a member who is signed in. */
export const changePassword =
  (body: BodyOf<'resetPassword'>): AppThunk =>
  async (dispatch, _, { client }) => {
    await client.changePassword(body);
    dispatch(toastShown(PASSWORD_CHANGED_MESSAGE, 'success'));
  };

export const resumeSession =
  (): AppThunk =>
  async (dispatch, _, { client }) => {
    dispatch((await client.restoreSession()) ? signedIn() : signedOut('noTokens'));
  };

export const signOut =
  (): AppThunk =>
  async (dispatch, _, { client }) => {
    dispatch(signedOut('user'));
    await client.endSession();
  };

export const deleteAccount =
  (): AppThunk =>
  async (dispatch, _, { client }) => {
    await client.callEndpoint(endpoints.deleteAccount);
    await dispatch(signOut());
    dispatch(toastShown('Your account is deleted.', 'success'));
  };

/** Bypasses RTK Query, so that the export never enters the store. */
export const exportAccount =
  (): AppThunk =>
  async (_dispatch, _getState, { client, services }) => {
    const accountData = await collectExport((cursor) =>
      client.callEndpoint(endpoints.exportAccount, { query: { cursor } }),
    );
    await services.sharing.shareFile({
      fileName: `second-take-${toWallClock(new Date(), 'date')}.json`,
      mimeType: 'application/json',
      content: JSON.stringify(accountData, null, 2),
    });
  };
