import { expect, test, vi } from 'vitest';
import { meApi, selectMe } from '@/store/me/api';
import { selectPendingReceipt } from '@/store/plus/slice';
import { purchasePlan, restorePurchase } from '@/store/plus/thunks';
import { getYearlySavingPercent } from '@/utils/subscription';
import { buildErrorReply, createFakeServer } from '../mobile/support/fakeServer';
import { buildMe } from './support/builders';
import { createFakeBilling } from './support/fakeBilling';
import { createFakeDevice } from './support/fakeDevice';
import { startStore } from './support/startStore';

const ACTIVE_SUBSCRIPTION = { plan: 'yearly', status: 'active', expiresAt: '2099-01-01T00:00:00.000Z' };

/** The server responds to verifications with `initialReplies` in order, then accepts them. */
function createVerifyingServer(...initialReplies) {
  const server = createFakeServer({
    getMe: buildMe(),
    verifySubscription() {
      if (initialReplies.length > 0) return initialReplies.shift();
      server.handlers.getMe = buildMe({ subscription: ACTIVE_SUBSCRIPTION, likesLeft: null });
      return ACTIVE_SUBSCRIPTION;
    },
  });
  return server;
}

async function startPlusStore({
  billing = createFakeBilling(),
  device = createFakeDevice({ signedIn: true }),
} = {}) {
  const app = await startStore({ ...device, billing, apiUrl: 'http://server.invalid' });
  await app.dispatch(meApi.endpoints.getMe.initiate());
  return { ...app, device };
}

const waitForSubscription = ({ select }) =>
  vi.waitFor(() => expect(select(selectMe).subscription).toEqual(ACTIVE_SUBSCRIPTION), { timeout: 15_000 });

test('a purchase unlocks Plus as soon as it resolves', async () => {
  createVerifyingServer();
  const { dispatch, select } = await startPlusStore();
  expect(await dispatch(purchasePlan('yearly'))).toEqual({ status: 'subscribed' });
  expect(select(selectMe)).toMatchObject({ subscription: ACTIVE_SUBSCRIPTION, likesLeft: null });
});

test('a receipt is verified again after a transient failure', async () => {
  createVerifyingServer(buildErrorReply('unavailable'));
  const app = await startPlusStore();
  expect(await app.dispatch(purchasePlan('yearly'))).toEqual({ status: 'pending' });
  await waitForSubscription(app);
});

test('a receipt is verified at the next launch if the app closed during verification', async () => {
  const server = createVerifyingServer(new Promise(() => undefined));
  const { dispatch, device, closeStore } = await startPlusStore();
  void dispatch(purchasePlan('yearly'));
  await vi.waitFor(() => expect(server.getRequests('verifySubscription')).toHaveLength(1));
  await closeStore();

  await waitForSubscription(await startPlusStore({ device }));
});

test('a rejected receipt is not kept for a retry', async () => {
  createVerifyingServer(buildErrorReply('receipt_in_use', 'That purchase belongs to another account.'));
  const { dispatch, select } = await startPlusStore();
  expect(await dispatch(purchasePlan('yearly'))).toMatchObject({
    message: 'That purchase belongs to another account.',
  });
  expect(select(selectPendingReceipt)).toBeNull();
});

test.each([
  [null, 'no purchase to restore'],
  ['old-receipt', 'has ended'],
])('restoring the receipt %s reports "%s"', async (receipt, expectedText) => {
  createVerifyingServer({ ...ACTIVE_SUBSCRIPTION, status: 'expired' });
  const { dispatch } = await startPlusStore({ billing: createFakeBilling({ restore: async () => receipt }) });
  expect(await dispatch(restorePurchase())).toMatchObject({
    status: 'unchanged',
    message: expect.stringContaining(expectedText),
  });
});

test.each([
  [{ monthly: 9.99, yearly: 59.99 }, 50],
  [{ monthly: 10, yearly: 130 }, 0],
  [{ yearly: 60 }, 0],
])('the yearly saving at prices %j is %i percent', (prices, expected) => {
  const plans = Object.entries(prices).map(([plan, price]) => ({ plan, price }));
  expect(getYearlySavingPercent(plans)).toBe(expected);
});
