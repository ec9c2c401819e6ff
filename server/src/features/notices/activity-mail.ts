import { type NotNull, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { DAY, earlier, HOUR, later, MINUTE } from '../../platform/time';
import { isShowable } from './rules';

const UNSEEN_FOR = 30 * MINUTE;
const RETRY_AFTER = HOUR;
const PER_ROUND = 500;
const AT_ONCE = 10;

// Others may see a member's inbox, so the mail says nothing of who or what.
const MAIL = {
  subject: 'Something new is waiting on Second Take',
  text: [
    'You have unread activity on Second Take. Open the app to see it.',
    'We send this at most once a day. To stop it, switch off e-mail in the app’s notification settings.',
  ].join('\n\n'),
};

function findRecipients({ db, clock }: Context) {
  const now = clock.now();
  return db
    .selectFrom('users')
    .leftJoin('activityMails as mail', 'mail.userId', 'users.id')
    .select(['users.id', 'email'])
    .where(sql<boolean>`users.notify_by_email`)
    .where('status', 'in', ['active', 'paused'])
    .where((eb) => eb('mail.nextAt', 'is', null).or('mail.nextAt', '<=', now))
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('notices')
          .select('notices.id')
          .whereRef('notices.userId', '=', 'users.id')
          .where('notices.createdAt', '>', sql<Date>`coalesce(mail.sent_at, '-infinity')`)
          .where('notices.createdAt', '<=', earlier(now, UNSEEN_FOR))
          .where(isShowable),
      ),
    )
    .orderBy('mail.nextAt', (order) => order.asc().nullsFirst())
    .limit(PER_ROUND)
    .$narrowType<{ email: NotNull }>()
    .execute();
}

/** Reserves the day's mail before it is sent, so that neither a crash nor a second process can send two. */
async function reserveDailyMail({ db }: Context, userId: string, now: Date): Promise<boolean> {
  const nextAt = later(now, DAY);
  const reservation = await db
    .insertInto('activityMails')
    .values({ userId, nextAt })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ nextAt }).where('activityMails.nextAt', '<=', now),
    )
    .returning('userId')
    .executeTakeFirst();
  return reservation !== undefined;
}

/** Resolves to whether the mail server accepted a mail. */
async function sendActivityMail(
  ctx: Context,
  { id: userId, email }: { id: string; email: string },
): Promise<boolean> {
  const { db, clock, mailer, log } = ctx;
  const now = clock.now();
  if (!(await reserveDailyMail(ctx, userId, now))) return false;
  const sent = await mailer.send({ to: email, ...MAIL }).then(
    () => true,
    (err: unknown) => {
      log.warn({ err }, 'activity mail not sent; it will be tried again');
      return false;
    },
  );
  await db
    .updateTable('activityMails')
    .set(sent ? { sentAt: now } : { nextAt: later(now, RETRY_AFTER) })
    .where('userId', '=', userId)
    .execute();
  return sent;
}

export async function mailUnreadActivity(ctx: Context): Promise<void> {
  const waiting = await findRecipients(ctx);
  while (waiting.length > 0) {
    const sent = await Promise.all(waiting.splice(0, AT_ONCE).map((member) => sendActivityMail(ctx, member)));
    // The mail server is probably down, and waiting on it would hold up every other chore.
    if (!sent.includes(true)) return;
  }
}
