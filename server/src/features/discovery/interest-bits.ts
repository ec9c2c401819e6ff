import { INTERESTS } from '@second-take/contract';
import type { Context } from '../../platform/context';

/** Gives each new interest in the catalogue the next free bit, so that stored bits never change their meaning. */
export async function assignInterestBits({ db }: Context): Promise<void> {
  const assigned = await db.selectFrom('interestBits').select('id').execute();
  const added = INTERESTS.filter(({ id }) => !assigned.some((interest) => interest.id === id));
  if (added.length === 0) return;
  await db
    .insertInto('interestBits')
    .values(added.map(({ id }, index) => ({ id, place: assigned.length + index })))
    .execute();
}
