import { beforeEach, expect, test } from 'vitest';
import { verifyReceipt } from '../../../server/src/features/subscriptions/verify';
import { appStore } from '../../support/app-store';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';
import { addMembers, setAccount } from '../discovery/actions';

const store = appStore();
const server = await serverForFile({ adapters: { receiptVerifier: store.receiptVerifier } });

const expiresAt = new Date('2030-02-01T12:00Z');
const verify = (member, receipt) => member.api.verifySubscription({ body: { receipt } });
const statusOf = async (member) => (await member.api.getMe()).subscription.status;

async function statusAfterChoresAt(time, member) {
  server.clock.set(time);
  await server.runChores();
  return statusOf(member);
}

let ana;
beforeEach(async () => {
  server.clock.set('2030-01-01T12:00Z');
  store.setDown(false);
  ana = await addMember(server);
});

test('the clock alone takes a subscription from active through grace to expired', async () => {
  const receipt = store.sell({ plan: 'yearly', expiresAt, graceEndsAt: new Date('2030-02-04T12:00Z') });
  expect(await verify(ana, receipt)).toEqual({
    plan: 'yearly',
    status: 'active',
    expiresAt: expiresAt.toISOString(),
  });

  server.clock.set(expiresAt);
  expect(await ana.api.getMe()).toMatchObject({ subscription: { status: 'grace' }, likesLeft: null });
  await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'nothing_to_rewind' });
  server.clock.set('2030-02-04T12:00Z');
  expect(await ana.api.getMe()).toMatchObject({ subscription: { status: 'expired' }, likesLeft: null });
  await expect(ana.api.rewind()).rejects.toMatchObject({ code: 'subscription_required' });
});

test('an unknown receipt, a store that is down and a server with no verifier all change nothing', async () => {
  await expect(verify(ana, 'made up')).rejects.toMatchObject({ status: 422, code: 'invalid_receipt' });
  await expect(
    verifyReceipt({ ...server.ctx, receiptVerifier: undefined }, ana.id, store.sell()),
  ).rejects.toThrow('aren’t on sale yet');
  store.setDown(true);
  await expect(verify(ana, store.sell())).rejects.toMatchObject({ status: 503 });
  expect((await ana.api.getMe()).subscription).toEqual({ plan: null, status: 'none', expiresAt: null });
});

test('one transaction entitles one account, until that account is deleted', async () => {
  const rivals = await addMembers(server, 4);
  const receipt = store.sell();
  const answers = await Promise.all(rivals.map((rival) => verify(rival, receipt).catch((error) => error)));
  expect(answers.map(({ status }) => status).sort()).toEqual([409, 409, 409, 'active']);

  const holder = rivals[answers.findIndex(({ status }) => status === 'active')];
  expect((await verify(holder, receipt)).status).toBe('active');
  await setAccount(server, holder, { deletedAt: server.clock.now() });
  expect((await verify(ana, receipt)).status).toBe('active');
});

test('restoring an old purchase does not cut a newer one short', async () => {
  await store.subscribe(ana, { plan: 'yearly' });
  const old = store.sell({ expiresAt: new Date('2029-06-01') });
  expect(await verify(ana, old)).toMatchObject({ plan: 'yearly', status: 'active' });
});

test('a renewal is picked up without the app, before the term ends', async () => {
  const receipt = await store.subscribe(ana, { expiresAt });
  store.amend(receipt, { expiresAt: new Date('2030-03-01T12:00Z') });
  await statusAfterChoresAt('2030-02-01T11:55Z', ana);
  server.clock.set(expiresAt);
  expect(await statusOf(ana)).toBe('active');
  expect(await statusAfterChoresAt('2030-03-01T12:00Z', ana)).toBe('expired');
});

test('a failed renewal gives grace, and a late payment ends it', async () => {
  const receipt = await store.subscribe(ana, { expiresAt });
  await statusAfterChoresAt('2030-02-01T11:55Z', ana);
  store.amend(receipt, { graceEndsAt: new Date('2030-02-17T12:00Z') });
  expect(await statusAfterChoresAt(expiresAt, ana)).toBe('grace');
  store.amend(receipt, { expiresAt: new Date('2030-03-01T12:00Z'), graceEndsAt: null });
  expect(await statusAfterChoresAt('2030-02-01T13:05Z', ana)).toBe('active');
});

test('when the store gives up, grace ends and the like limit returns the next day', async () => {
  const receipt = await store.subscribe(ana, { expiresAt, graceEndsAt: new Date('2030-02-17T12:00Z') });
  store.refund(receipt);
  expect(await statusAfterChoresAt('2030-02-05T12:00Z', ana)).toBe('expired');
  expect((await ana.api.getMe()).likesLeft).toBeNull();
  server.clock.set('2030-02-06T00:00Z');
  expect((await ana.api.getMe()).likesLeft).toBe(25);
});

test('a store that is down when the term ends is asked again', async () => {
  const receipt = await store.subscribe(ana, { expiresAt });
  store.amend(receipt, { expiresAt: new Date('2030-03-01T12:00Z') });
  store.setDown(true);
  expect(await statusAfterChoresAt(expiresAt, ana)).toBe('expired');
  store.setDown(false);
  expect(await statusAfterChoresAt('2030-02-01T12:10Z', ana)).toBe('active');
});
