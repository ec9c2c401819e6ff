import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { DAY, earlier } from '../../platform/time';
import { visibleTo } from '../visibility';

export const WINDOW_DAYS = 30;

export const windowStart = ({ clock }: Context): Date => earlier(clock.now(), WINDOW_DAYS * DAY);

/** As a subquery it is planned for one row, and never as a hash of every member. */
export const viewerIsVisible = (views: string) => sql<boolean>`(
  select ${visibleTo(sql.ref(`${views}.viewed_id`), sql.ref(`${views}.viewer_id`))} is true
)`;

/**
 * Exact at any moment, yet no slower for a popular member: the stored count is put right by judging only
 * the views that have aged out or come into doubt since it was last settled.
 */
export async function countViewers(ctx: Context, userId: string): Promise<number> {
  const since = windowStart(ctx);
  const { count } = await ctx.db
    .selectNoFrom(
      sql<number>`coalesce((select viewers from view_counts where user_id = ${userId}), 0) + (
        select coalesce(sum((
          select (viewed_at > ${since} and ${viewerIsVisible('profile_views')})::integer - counted::integer
          from profile_views where viewer_id = unsettled.viewer_id and viewed_id = ${userId}
        )), 0)
        from (
          select viewer_id from view_doubts where viewed_id = ${userId} or viewed_id is null
          union select viewer_id from profile_views where viewed_id = ${userId} and viewed_at <= ${since}
        ) unsettled
      )`.as('count'),
    )
    .executeTakeFirstOrThrow();
  return count;
}

export async function settleViewCounts(ctx: Context): Promise<void> {
  await ctx.db.deleteFrom('profileViews').where('viewedAt', '<=', windowStart(ctx)).execute();
  // One statement has one snapshot, so a change that it cannot see keeps its doubt for the next round.
  await sql`
    with doubts as (delete from view_doubts returning viewer_id, viewed_id),
    doubted as (
      select viewer_id, viewed_id from doubts where viewed_id is not null
      union
      select viewer_id, unnest(array(select viewed_id from profile_views where viewer_id = doubts.viewer_id))
      from doubts where viewed_id is null
    ),
    flipped as (
      update profile_views set counted = not counted from doubted
      where (profile_views.viewer_id, profile_views.viewed_id) = (doubted.viewer_id, doubted.viewed_id)
        and counted <> ${viewerIsVisible('doubted')}
      returning profile_views.viewed_id, counted
    )
    insert into view_counts (user_id, viewers)
    select viewed_id, sum(case when counted then 1 else -1 end) from flipped group by viewed_id
    on conflict (user_id) do update set viewers = view_counts.viewers + excluded.viewers
  `.execute(ctx.db);
}
