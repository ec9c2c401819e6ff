import type { Notice } from '@second-take/contract';
import { type Expression, sql } from 'kysely';
import { inTouch, visibleTo } from '../visibility';

/** A date can still be rated after an unmatch, so these outlive one. */
export const RATING_KINDS: Notice['kind'][] = ['rating_reminder', 'mutual_yes'];

/** For a query on `users`: their toggles let this kind through. */
export const isWanted = (kind: Notice['kind'] | Expression<Notice['kind']>) => sql<boolean>`
  case ${kind}::text
    when 'message' then users.notify_messages
    when 'match' then users.notify_matches
    when 'view' then users.notify_views
    when 'views_daily' then users.notify_views
    else true
  end`;

const reader = sql.ref<string>('notices.user_id');
const subject = sql.ref<string>('notices.about_user_id');

/** For a query on `notices` and their `users`: still wanted, and about nobody who has since gone from view. */
export const isShowable = sql<boolean>`(
  ${isWanted(sql.ref('notices.kind'))} and
  case
    when ${subject} is null then true
    when notices.kind = any(${RATING_KINDS}) then ${inTouch(reader, subject)}
    else ${visibleTo(reader, subject)}
  end
)`;
