type MemberParams = { userId: string; displayName: string | null };

export type AccountRoutes = {
  Welcome: undefined;
  /** `email` and `code` come from a code sign-in that returned `no_account`. */
  AgeGate: { email: string; code: string } | undefined;
  SignUp: { dob: string; email?: string; code?: string };
  SignIn: undefined;
  SignInCode: { email: string };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  ConfirmEmail: undefined;
  CorrectEmail: undefined;
  Suspended: undefined;

  ChangePassword: undefined;
  DeleteAccount: undefined;
  Legal: { page: 'rules' | 'terms' | 'privacy' };

  Safety: MemberParams;
  Report: MemberParams;
  Blocked: undefined;
  Moderation: undefined;
  ModerationReport: { reportId: string };
};
