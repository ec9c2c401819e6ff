export type DiscoverRoutes = {
  ProfileDetail: { userId: string; from: 'deck' | 'views' | 'chat' | 'self' };
  MatchModal: { matchId: string };
};
