import { randomUUID } from 'node:crypto';
import type { Purchase } from '../../server/src/platform/ports';
import type { Member } from './members';

/** A store whose purchases a test can change. Hand `receiptVerifier` to the server. */
export function appStore() {
  const purchases = new Map<string, Purchase>();
  let down = false;

  function sell(term: Partial<Purchase> = {}): string {
    const receipt = randomUUID();
    purchases.set(receipt, {
      plan: 'monthly',
      originalTransactionId: randomUUID(),
      expiresAt: new Date('2200-01-01'),
      graceEndsAt: null,
      ...term,
    });
    return receipt;
  }

  return {
    receiptVerifier: {
      verify: (receipt: string) =>
        down
          ? Promise.reject(new Error('The store is down'))
          : Promise.resolve(purchases.get(receipt) ?? null),
    },
    sell,
    /** Resolves to the receipt. */
    async subscribe(member: Member, term?: Partial<Purchase>) {
      const receipt = sell(term);
      await member.api.verifySubscription({ body: { receipt } });
      return receipt;
    },
    amend: (receipt: string, changes: Partial<Purchase>) =>
      Object.assign(purchases.get(receipt) ?? {}, changes),
    refund: (receipt: string) => purchases.delete(receipt),
    setDown(isDown: boolean) {
      down = isDown;
    },
  };
}
