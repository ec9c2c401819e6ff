import { sql } from 'kysely';
import { lockUntilCommit } from '../../db/locks';
import type { Context } from '../../platform/context';

export const toPair = (oneId: string, otherId: string) =>
  oneId < otherId ? { userA: oneId, userB: otherId } : { userA: otherId, userB: oneId };

export const involves = (userId: string) => sql<boolean>`${userId} in (matches.user_a, matches.user_b)`;

/** Keeps a match from being made at the very moment that all of the member's are ended. */
export const lockMatchesOf = (tx: Context, userId: string): Promise<void> =>
  lockUntilCommit(tx.db, `matches of ${userId}`);
