import { endpoints, type InputOf, type Tokens } from '@second-take/contract';
import type { ApiClient } from '@/services/api/client';
import { signedOut } from '@/store/events';
import { meApi } from '@/store/me/api';
import type { AppThunk } from '@/store/types';
import { signedIn } from './slice';

type BodyOf<Name extends 'signUp' | 'logIn' | 'verifyCode' | 'resetPassword'> = InputOf<
  (typeof endpoints)[Name]
>['body'];

/** These calls bypass RTK Query, so that no password or token ever enters the store. */
const createSignInThunk =
  <Reply extends Tokens>(
    requestTokens: (client: ApiClient) => Promise<Reply>,
  ): AppThunk<Promise<Omit<Reply, keyof Tokens>>> =>
  async (dispatch, _, { client }) => {
    const { accessToken, refreshToken, ...rest } = await requestTokens(client);
    await client.startSession({ accessToken, refreshToken });
    // RTK Query would deduplicate the refetch against a pending request that uses the previous tokens.
    await dispatch(meApi.util.getRunningQueryThunk('getMe', undefined));
    await dispatch(meApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }));
    dispatch(signedIn());
    return rest;
  };

export const signUp = (body: BodyOf<'signUp'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.signUp, { body }));

export const logIn = (body: BodyOf<'logIn'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.logIn, { body }));

export const verifyCode = (body: BodyOf<'verifyCode'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.verifyCode, { body }));

export const resetPassword = (body: BodyOf<'resetPassword'>) =>
  createSignInThunk((client) => client.callEndpoint(endpoints.resetPassword, { body }));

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
  };
