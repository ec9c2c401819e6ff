export const createFakeBilling = (overrides = {}) => ({
  getPlans: async () => [
    { plan: 'yearly', price: 90, displayPrice: '90,00 €' },
    { plan: 'monthly', price: 10, displayPrice: '10,00 €' },
  ],
  purchase: async (plan) => ({ outcome: 'purchased', receipt: `${plan}-receipt` }),
  restore: async () => null,
  status: async () => 'none',
  ...overrides,
});
