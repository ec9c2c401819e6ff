import type { Position } from '@second-take/contract';
import { type NotNull, sql } from 'kysely';
import { distanceKm, snapToGrid } from '../../../server/src/features/geo';
import type { Db } from '../../../server/src/db/connection';
import { isLogin } from './logins';
import { type DemoMember, logUnexpectedError } from './member';
import { FIRST_CENTRE, homeOf } from './neighbourhood';

/** They like everyone who goes live, so liking one of them makes a match. */
export const ADMIRERS = ['Ama', 'Mateo', 'Kai', 'Yuki', 'Camila', 'Lena', 'Idris', 'Luca', 'Rafael', 'Tomi'];
const VIEWERS = ADMIRERS.slice(0, 3);

const lastSignIn = sql`(select max(refreshed_at) from sign_ins where user_id = profiles.user_id)`;

/** The accounts that people play, whoever last moved, went live or signed in first. */
const findPlayers = (db: Db, extras: DemoMember[]) =>
  db
    .selectFrom('profiles')
    .select(['userId', 'lat', 'lng', 'isLive'])
    .select(sql<Date>`greatest(location_updated_at, setup_finished_at, ${lastSignIn})`.as('seenAt'))
    .where(sql<boolean>`user_id <> all(${extras.map(({ id }) => id)})`)
    .where('lat', 'is not', null)
    .$narrowType<{ lat: NotNull; lng: NotNull }>()
    .orderBy('seenAt', 'desc')
    .limit(20)
    .execute();

async function admire({ api, person }: DemoMember, userId: string): Promise<void> {
  if (VIEWERS.includes(person.displayName)) await api.recordView({ params: { userId } });
  await api.swipe({ body: { toUserId: userId, action: 'like' } });
}

/**
 * Returns one round of looking after newcomers. The whole cast moves to wherever someone last turned up.
 * The logins move with it, so their decks stay full and they can meet the newcomer too.
 */
export function hostNewcomers(db: Db, members: DemoMember[]): () => Promise<void> {
  const extras = members.filter(({ person }) => !isLogin(person));
  const admirers = members.filter(({ person }) => ADMIRERS.includes(person.displayName));
  const castIds = new Set(members.map(({ id }) => id));
  const welcomed = new Set<string>();
  let centre = { ...snapToGrid(FIRST_CENTRE), seenAt: new Date(0) };

  const isAway = (position: Position) => distanceKm(position, centre) > 0.1;
  const each = (group: DemoMember[], act: (member: DemoMember) => Promise<unknown>) =>
    Promise.all(group.map((member) => act(member).catch(logUnexpectedError)));

  return async () => {
    const players = await findPlayers(db, extras);
    const latest = players.find((player) => !castIds.has(player.userId) || isAway(player));
    if (latest && latest.seenAt > centre.seenAt) {
      const { lat, lng } = latest;
      const movers = isAway(latest) ? members.filter(({ id }) => id !== latest.userId) : [];
      await each(movers, (member) => member.api.setLocation({ body: homeOf(member.person, { lat, lng }) }));
      centre = latest;
    }

    const newcomer = players.find(({ userId, isLive }) => isLive && !welcomed.has(userId));
    if (!newcomer) return;
    welcomed.add(newcomer.userId);
    await each(admirers, (admirer) => admire(admirer, newcomer.userId));
  };
}
