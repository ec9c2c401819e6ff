import { availableParallelism } from 'node:os';
import { sql } from 'kysely';
import { smtpMailer } from '../../../server/src/adapters/smtp';
import { connect } from '../../../server/src/db/connection';
import type { Adapters } from '../../../server/src/platform/ports';
import type { Settings } from '../../../server/src/platform/settings';
import { startServer } from '../../../server/src/server';
import { approvingDetector, renderDrawnIntro } from '../art/drawn-adapters';
import { findFreePort } from '../free-port';
import { startMailbox } from '../mailbox';
import { createAdjustableClock } from '../adjustable-clock';
import type { Run } from '../runner/run';
import { CAST } from './cast';
import { enrol } from './enrol';
import { playHistory } from './history';
import { type DemoMember, emailOf } from './member';

// This table exists only while seeding is under way, so an interrupted one is begun again.
const UNFINISHED = 'unfinished_demo';

async function needsSeeding({ DATABASE_URL }: Settings): Promise<boolean> {
  const { db, pool } = connect(DATABASE_URL, console.error);
  try {
    const tables = (await db.introspection.getTables()).map(({ name }) => name);
    if (tables.includes(UNFINISHED) || !tables.includes('users')) return true;
    return !(await db.selectFrom('users').select('id').limit(1).executeTakeFirst());
  } finally {
    await pool.end();
  }
}

/** A private server that takes drawings, keeps its mail to itself, and whose clock can be set back. */
async function startSeedingServer(settings: Settings, adapters: Adapters) {
  const mailbox = await startMailbox();
  const clock = createAdjustableClock();
  const server = await startServer(
    { ...settings, HOST: '127.0.0.1', PORT: await findFreePort(), TRUST_PROXY: 1, ROLE: 'all' },
    {
      ...adapters,
      clock,
      mailer: smtpMailer(mailbox.url, settings.MAIL_FROM),
      faceDetector: approvingDetector,
      mediaProcessor: { ...adapters.mediaProcessor, renderIntro: renderDrawnIntro },
    },
  );
  let stopped: Promise<void> | undefined;
  return { server, mailbox, clock, stop: () => (stopped ??= server.stop().then(mailbox.stop)) };
}

export async function seedIfEmpty(run: Run, settings: Settings, adapters: Adapters): Promise<void> {
  if (!(await needsSeeding(settings))) return;
  console.log(`Adding ${CAST.length} demo members. The first time, drawing them takes about a minute.`);
  const { server, mailbox, clock, stop } = await startSeedingServer(settings, adapters);
  run.onStop(stop);
  const { ctx } = server;

  await sql`create table if not exists ${sql.table(UNFINISHED)} ()`.execute(ctx.db);
  await ctx.db.deleteFrom('users').where('email', 'in', CAST.map(emailOf)).execute();

  const members: DemoMember[] = [];
  const waiting = CAST.values();
  async function enrolInTurn() {
    for (const person of waiting) {
      const count = members.push(await enrol(ctx, person, (email) => mailbox.latestCode(email)));
      if (count % 10 === 0) console.log(`  ${count} of ${CAST.length}`);
    }
  }
  await Promise.all(Array.from({ length: Math.min(availableParallelism() + 2, 8) }, enrolInTurn));
  await playHistory(ctx, clock, members);

  await ctx.db.schema.dropTable(UNFINISHED).execute();
  await stop();
}
