import type { Plan } from '@second-take/contract';

export interface StorePlan {
  plan: Plan;
  /** In the store account's currency. Used only to compare plans. */
  price: number;
  /** Formatted by the store, such as "$9.99". */
  displayPrice: string;
}

/** `cancelled`: the member closed the store's dialog. `refused`: the store declined the payment. */
export type PurchaseResult = { outcome: 'purchased'; receipt: string } | { outcome: 'cancelled' | 'refused' };

/** The app stores' own billing. Each method rejects when the store is unreachable. */
export interface Billing {
  getPlans: () => Promise<StorePlan[]>;
  purchase: (plan: Plan) => Promise<PurchaseResult>;
  /** Resolves to the receipt of the store account's latest subscription, or null if it has none. */
  restore: () => Promise<string | null>;
  /** The state of the store account. Entitlement comes only from the server. */
  status: () => Promise<'active' | 'none'>;
}
