import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from '@reduxjs/toolkit';
import type { Billing, StorePlan } from '@/services/billing/types';

declare global {
  /**
   * Set this in the JavaScript console to make purchases end as `cancelled` or `refused`.
   * `disabled`, set before the app starts, runs it without billing, like the release entry.
   */
  var SAMPLE_BILLING_MODE: 'cancelled' | 'refused' | 'disabled' | undefined;
}

const STORE_DELAY_MS = 600;
const RECEIPT_STORAGE_KEY = 'sample-billing.receipt';

const PLANS: StorePlan[] = [
  { plan: 'yearly', price: 59.99, displayPrice: '$59.99' },
  { plan: 'monthly', price: 9.99, displayPrice: '$9.99' },
];

const waitForStore = () => new Promise((resolve) => setTimeout(resolve, STORE_DELAY_MS));

const billing: Billing = {
  getPlans: () => Promise.resolve(PLANS),

  async purchase(plan) {
    await waitForStore();
    const mode = globalThis.SAMPLE_BILLING_MODE;
    if (mode === 'cancelled' || mode === 'refused') return { outcome: mode };

    // This is the format that `sampleReceiptVerifier` accepts.
    const receipt = `sample:${plan}:${nanoid()}`;
    await AsyncStorage.setItem(RECEIPT_STORAGE_KEY, receipt);
    return { outcome: 'purchased', receipt };
  },

  async restore() {
    await waitForStore();
    return AsyncStorage.getItem(RECEIPT_STORAGE_KEY);
  },

  status: async () => ((await AsyncStorage.getItem(RECEIPT_STORAGE_KEY)) === null ? 'none' : 'active'),
};

export const sampleBilling = globalThis.SAMPLE_BILLING_MODE === 'disabled' ? null : billing;
