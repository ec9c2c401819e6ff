export type ChatRoutes = {
  /** `opener` becomes the draft. */
  Chat: { matchId: string; opener?: string };
  ChatMenu: { matchId: string; userId: string; displayName: string };
};
