import { INTERESTS } from '@second-take/contract';
import { expect, test } from 'vitest';
import { addMember } from '../../support/members';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();

test('setup resumes at the first unfinished step, and going live names what is missing', async () => {
  const { api } = await addMember(server, { live: false });
  const me = await api.updateProfile({
    body: { displayName: '  Ana \t Luísa ', gender: 'Trans woman', intent: 'serious' },
  });
  expect(me).toMatchObject({
    setupStep: 'photos',
    isLive: false,
    profile: { displayName: 'Ana Luísa', genderGroup: 'woman' },
  });
  await expect(api.goLive()).rejects.toMatchObject({
    status: 409,
    message: 'To go live, add a first photo that shows your face, an intro video, and your location.',
  });
});

test('a complete profile is seen by others only once setup is finished', async () => {
  const [ana, viewer] = [await addMember(server), await addMember(server)];
  await server.db
    .updateTable('profiles')
    .set({ setupFinishedAt: null })
    .where('userId', '=', ana.id)
    .execute();
  const look = () => viewer.api.getProfile({ params: { userId: ana.id } });
  expect(await ana.api.updateProfile({ body: { isLive: true, dob: '1960-01-01' } })).toMatchObject({
    isLive: false,
    dob: ana.dob,
    setupStep: 'preferences',
  });
  await expect(look()).rejects.toMatchObject({ status: 404 });
  expect(await ana.api.goLive()).toMatchObject({ isLive: true, setupStep: null, missing: [] });
  expect(Object.keys(await look()).sort()).toEqual([
    'age',
    'bio',
    'displayName',
    'distanceKm',
    'gender',
    'intent',
    'interests',
    'photos',
    'userId',
    'video',
  ]);
});

test('a bio counts code points and stays text', async () => {
  const { api } = await addMember(server);
  for (const bio of ['😀'.repeat(500), `<b>'); drop table users; --</b> \\ "{a,b}"`]) {
    expect((await api.updateProfile({ body: { bio: ` ${bio}\r\n` } })).profile.bio).toBe(bio);
  }
});

test.each([
  { bio: '😀'.repeat(501) },
  { bio: 'a\0b' },
  { displayName: 'A' },
  { displayName: '\u200b\u200b\u3164' },
  { interests: ['not-an-interest'] },
  { interests: INTERESTS.slice(0, 11).map(({ id }) => id) },
])('a bad field changes nothing (%#)', async (fault) => {
  const { api } = await addMember(server);
  await expect(api.updateProfile({ body: { intent: 'casual', ...fault } })).rejects.toMatchObject({
    status: 422,
    field: Object.keys(fault)[0],
  });
  expect((await api.getMe()).profile.intent).toBe('either');
});

test.each([
  { ageMin: 17 },
  { ageMax: 100 },
  { ageMin: 41 },
  { maxKm: 0 },
  { maxKm: 301 },
  { genders: [] },
  { intents: [] },
])('preferences with %j are refused in plain words', async (fault) => {
  const { api } = await addMember(server);
  const body = { genders: ['man'], ageMin: 25, ageMax: 40, maxKm: 20, intents: ['either'], ...fault };
  await expect(api.setPreferences({ body })).rejects.toMatchObject({
    status: 422,
    message: expect.stringMatching(/^(Choose|The oldest)/),
  });
});

test('the exact position is neither stored nor logged', async () => {
  const { id, api } = await addMember(server);
  const me = await api.setLocation({ body: { lat: 41.153217, lng: -8.612345 } });
  const stored = await server.db
    .selectFrom('profiles')
    .selectAll()
    .where('userId', '=', id)
    .executeTakeFirst();
  expect(stored.lat).toBe(41.15);
  expect(me.profile.place).toBe('Porto');
  expect(JSON.stringify([me, stored, server.logLines])).not.toMatch(/41\.1532|8\.6123/);
});

test('distance is whole kilometres, at least one, and can be hidden', async () => {
  const [viewer, near, far] = [
    await addMember(server),
    await addMember(server),
    await addMember(server, { position: { lat: 41.15, lng: -8.61 } }),
  ];
  const distanceTo = async ({ id }) => (await viewer.api.getProfile({ params: { userId: id } })).distanceKm;
  expect([await distanceTo(near), await distanceTo(far)]).toEqual([1, 274]);
  await far.api.updateSettings({ body: { hideDistance: true } });
  expect(await distanceTo(far)).toBeNull();
});

test('pausing hides a profile from strangers until it is undone', async () => {
  const [viewer, ana] = [await addMember(server), await addMember(server)];
  expect(await ana.api.updateSettings({ body: { paused: true } })).toMatchObject({ status: 'paused' });
  await expect(viewer.api.getProfile({ params: { userId: ana.id } })).rejects.toMatchObject({ status: 404 });
  await ana.api.updateSettings({ body: { paused: false } });
  await expect(viewer.api.getProfile({ params: { userId: ana.id } })).resolves.toMatchObject({
    userId: ana.id,
  });
});

test('an unknown time zone is refused', async () => {
  const { api } = await addMember(server);
  await expect(api.updateSettings({ body: { timeZone: 'Mars/Olympus' } })).rejects.toMatchObject({
    field: 'timeZone',
  });
});
