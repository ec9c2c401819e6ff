export type DateRoutes = {
  /** With a `dateId`, moves or cancels that date. */
  DateLogger: { matchId: string; dateId?: string };
  RateDate: { dateId: string; matchId: string };
  MutualYes: { dateId: string; matchId: string };
  PastMatches: undefined;
};
