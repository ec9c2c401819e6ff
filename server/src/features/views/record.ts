import type { Caller } from '../../platform/access';
import { type Context, inTransaction } from '../../platform/context';
import { localDay } from '../../platform/time';
import { notify } from '../notices';
import { isSubscriber } from '../subscriptions';
import { requireVisible, visibleTo } from '../visibility';
import { scheduleDigest } from './digest';

/** At most once in each of the viewer's days. A preview of one's own profile is not a view. */
export async function recordView(ctx: Context, viewer: Caller, viewedId: string): Promise<void> {
  if (viewedId === viewer.id) return;
  await requireVisible(ctx, viewer.id, viewedId);
  const viewedAt = ctx.clock.now();
  const viewerDay = localDay(viewer, viewedAt).date;

  await inTransaction(ctx, async (tx) => {
    const recorded = await tx.db
      .insertInto('profileViews')
      .values({ viewerId: viewer.id, viewedId, viewedAt, viewerDay })
      .onConflict((conflict) =>
        conflict
          .columns(['viewerId', 'viewedId'])
          .doUpdateSet({ viewedAt, viewerDay })
          .where('profileViews.viewerDay', '<', viewerDay),
      )
      .returning('viewedAt')
      .executeTakeFirst();
    if (recorded) await announceView(tx, viewer.id, viewedId);
  });
}

async function announceView(tx: Context, viewerId: string, viewedId: string): Promise<void> {
  const viewer = await tx.db
    .selectFrom('profiles')
    .select('displayName')
    .where('userId', '=', viewerId)
    .where(visibleTo(viewedId, viewerId))
    .executeTakeFirst();
  if (!viewer?.displayName) return;
  if (!(await isSubscriber(tx, viewedId))) return scheduleDigest(tx, viewedId);

  tx.signal({ type: 'event', to: [viewedId], event: { type: 'view.new' } });
  await notify(tx, {
    userId: viewedId,
    kind: 'view',
    title: 'New profile view',
    body: `${viewer.displayName} viewed your profile.`,
    aboutUserId: viewerId,
  });
}
