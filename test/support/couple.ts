import { createMatch } from '../../server/src/features/matches';
import { type Context, inTransaction } from '../../server/src/platform/context';
import { addMember, type Member } from './members';

/** A match made without swipes, so that it spends no likes. The first member gets its notice. */
export async function addMatch({ ctx }: { ctx: Context }, one: Member, other: Member) {
  const match = await inTransaction(ctx, (tx) => createMatch(tx, other.id, one.id));
  if (!match) throw new Error('These two cannot match');
  return { matchId: match.id, conversationId: match.conversationId };
}

export type Couple = Awaited<ReturnType<typeof addCouple>>;

export async function addCouple(server: { ctx: Context; url: string }) {
  const [ana, ben] = await Promise.all([
    addMember(server, { displayName: 'Ana Sofia' }),
    addMember(server, { displayName: 'Ben' }),
  ]);
  return { ana, ben, ...(await addMatch(server, ana, ben)) };
}
