import type { Caller } from '../../platform/access';
import type { Context } from '../../platform/context';
import { nameOf } from '../matches';
import { describeMe } from '../me';

/** Only what the member wrote or chose. Nothing here says what anyone else did, or why a match ended. */
export async function exportAccount(ctx: Context, caller: Caller) {
  const { db } = ctx;
  const { id } = caller;
  const openMatches = db
    .selectFrom('matches')
    .where('matches.status', '=', 'active')
    .where((eb) => eb.or({ userA: id, userB: id }));

  const [account, swipes, matches, messagesSent, datesLogged, ratingsGiven, blocks, reportsFiled, devices] =
    await Promise.all([
      describeMe(ctx, caller),
      db
        .selectFrom('swipes')
        .select(['toUserId', 'action', 'createdAt'])
        .where('fromUserId', '=', id)
        .orderBy('createdAt')
        .execute(),
      openMatches.select(['id', 'conversationId', 'createdAt']).orderBy('createdAt').execute(),
      openMatches
        .innerJoin('messages', 'messages.conversationId', 'matches.conversationId')
        .select(['messages.conversationId', 'messages.body', 'messages.sentAt'])
        .where('senderId', '=', id)
        .orderBy('messages.sentAt')
        .execute(),
      db.selectFrom('dateEvents').select(['id', 'createdAt']).where('createdBy', '=', id).execute(),
      db
        .selectFrom('dateRatings')
        .innerJoin('dateEvents', 'dateEvents.id', 'dateEventId')
        .select(['dateEventId', 'scheduledAt', 'answer'])
        // As in `GET /dates`: the place may have been written by a member who has since deleted their account.
        .select((eb) =>
          eb
            .case()
            .when(nameOf(eb.ref('rateeId')), 'is not', null)
            .then(eb.ref('placeLabel'))
            .end()
            .as('placeLabel'),
        )
        .where('raterId', '=', id)
        .execute(),
      db
        .selectFrom('blocks')
        .select(['blockedName as displayName', 'createdAt'])
        .where('blockerId', '=', id)
        .execute(),
      db.selectFrom('reports').select(['reason', 'note', 'createdAt']).where('reporterId', '=', id).execute(),
      db.selectFrom('deviceTokens').select(['platform', 'updatedAt']).where('userId', '=', id).execute(),
    ]);
  return {
    exportedAt: ctx.clock.now(),
    account,
    swipes,
    matches,
    messagesSent,
    datesLogged,
    ratingsGiven,
    blocks,
    reportsFiled,
    devices,
  };
}
