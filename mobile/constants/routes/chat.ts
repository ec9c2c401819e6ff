export type ChatRoutes = {
  Chat: { matchId: string; opener?: string };
};
