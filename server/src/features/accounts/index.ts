import { endpoints } from '@second-take/contract';
import { signedOut } from '../../platform/access';
import type { Feature } from '../../platform/feature';
import { forgetExpiredCodes, mailCode } from './codes';
import { logInWithCode, logInWithPassword, resetPassword } from './log-in';
import { forgetIdleSignIns, logOut, refreshSignIn } from './sign-ins';
import { eraseUnconfirmedAccounts, signUp } from './sign-up';

export { createAuthenticator } from './authenticate';
export { lockAddress } from './codes';
export { endSignIns, startSignIn } from './sign-ins';

export const accounts: Feature = {
  routes({ ctx, route }) {
    route(endpoints.signUp, ({ body, request }) => signUp(ctx, { ...body, ip: request.ip }));
    route(endpoints.requestCode, async ({ body, request }) => {
      await mailCode(ctx, { ...body, ip: request.ip });
      return {};
    });
    route(endpoints.verifyCode, ({ body, request, caller }) => {
      // An expired token must be refreshed, not mistaken for having no account.
      if (request.headers.authorization && !caller) throw signedOut();
      return logInWithCode(ctx, { ...body, ip: request.ip }, caller);
    });
    route(endpoints.logIn, ({ body, request }) => logInWithPassword(ctx, { ...body, ip: request.ip }));
    route(endpoints.resetPassword, ({ body, request }) => resetPassword(ctx, { ...body, ip: request.ip }));
    route(endpoints.refresh, ({ body }) => refreshSignIn(ctx, body.refreshToken));
    route(endpoints.logOut, ({ body }) => logOut(ctx, body.refreshToken));
  },
  chores: [eraseUnconfirmedAccounts, forgetExpiredCodes, forgetIdleSignIns],
};
