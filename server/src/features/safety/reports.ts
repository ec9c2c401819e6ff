import { ageOn, type ReportReason } from '@second-take/contract';
import { lockUntilCommit } from '../../db/locks';
import { type Context, inTransaction } from '../../platform/context';
import { tooFast } from '../../platform/rate-limits';
import { DAY, earlier } from '../../platform/time';
import { copyMessages, keepMedia } from './evidence';
import { reviewHold } from './hold';
import { requireSubject } from './subject';

const REPORTS_A_DAY = 10;
const FALSE_ALARMS_ALLOWED = 2;

async function refuseIfOverDailyLimit({ db, clock }: Context, reporterId: string): Promise<void> {
  const since = earlier(clock.now(), DAY);
  const oldestCounted = await db
    .selectFrom('reports')
    .select('createdAt')
    .where('reporterId', '=', reporterId)
    .where('createdAt', '>', since)
    .orderBy('createdAt', 'desc')
    .offset(REPORTS_A_DAY - 1)
    .executeTakeFirst();
  if (oldestCounted)
    throw tooFast('You’ve sent ten reports today.', oldestCounted.createdAt.getTime() - since.getTime());
}

async function mayHold({ db }: Context, reporterId: string): Promise<boolean> {
  const reporter = await db
    .selectFrom('users')
    .select('dismissedUnderageReports')
    .where('id', '=', reporterId)
    .executeTakeFirstOrThrow();
  return reporter.dismissedUnderageReports < FALSE_ALARMS_ALLOWED;
}

export function fileReport(
  ctx: Context,
  reporterId: string,
  { userId, reason, note = '' }: { userId: string; reason: ReportReason; note?: string },
): Promise<{ id: string }> {
  return inTransaction(ctx, async (tx) => {
    await lockUntilCommit(tx.db, `reporter ${reporterId}`);
    const { accountId: reportedId, profile } = await requireSubject(tx, reporterId, userId);

    const repeated = await tx.db
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and({ reporterId, reportedId, reason, status: 'open' }))
      .executeTakeFirst();
    if (repeated) return repeated;
    await refuseIfOverDailyLimit(tx, reporterId);

    const createdAt = tx.clock.now();
    const { dob, bio, interests, ...shown } = profile;
    const evidence = {
      profile: { ...shown, age: ageOn(dob, createdAt), bio: bio ?? '', interests: interests ?? [] },
      messages: await copyMessages(tx, reporterId, userId),
    };
    const holdsAccount = reason === 'underage' && (await mayHold(tx, reporterId));
    const report = await tx.db
      .insertInto('reports')
      .values({ reporterId, reportedId, reason, note, evidence, holdsAccount, createdAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    await keepMedia(tx, report.id, userId);
    await reviewHold(tx, reportedId);
    return report;
  });
}
