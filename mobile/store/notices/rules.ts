import type { MemberSettings, Notice } from '@second-take/contract';

const SETTING_BY_KIND: Partial<Record<Notice['kind'], 'notifyMessages' | 'notifyMatches' | 'notifyViews'>> = {
  message: 'notifyMessages',
  match: 'notifyMatches',
  view: 'notifyViews',
  views_daily: 'notifyViews',
};

const MAX_QUEUED_ACTIVITY_BANNERS = 3;

export function isKindEnabled({ kind }: Notice, settings: MemberSettings): boolean {
  const setting = SETTING_BY_KIND[kind];
  return setting === undefined || settings[setting];
}

export const isAboutChat = (notice: Notice, matchId: string | undefined): boolean =>
  (notice.kind === 'message' || notice.kind === 'match') && notice.matchId === matchId;

/** The oldest banners over the limit, among the kinds that the Chats and Views tabs also show. */
export const getExcessBanners = (banners: Notice[]): Notice[] =>
  banners.filter(({ kind }) => kind in SETTING_BY_KIND).slice(0, -MAX_QUEUED_ACTIVITY_BANNERS);
