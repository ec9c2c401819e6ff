import { randomInt } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { endpoints, Intent, LIMITS, type MediaKind } from '@second-take/contract';
import type { Context } from '../../../server/src/platform/context';
import { DAY } from '../../../server/src/platform/time';
import { createApiClient } from '../api-client';
import { drawnMedia } from '../art/drawn-media';
import type { Person } from './cast';
import { DEMO_PASSWORD } from './logins';
import { actAs, type DemoMember, emailOf, localUrlOf } from './member';
import { FIRST_CENTRE, homeOf } from './neighbourhood';

async function upload({ serverUrl, token, api }: DemoMember, kind: MediaKind, file: string): Promise<string> {
  const body = new FormData();
  body.set('kind', kind);
  body.set('file', await openAsBlob(file));
  const { method, path, reply } = endpoints.uploadMedia;
  const headers = { authorization: `Bearer ${await token()}` };
  const response = await fetch(serverUrl + path, { method, headers, body });
  if (!response.ok) throw new Error(`${file} was refused: ${await response.text()}`);
  const { id } = reply.parse(await response.json());

  for (;;) {
    await sleep(100);
    const { status, failure } = await api.getMedia({ params: { id } });
    if (failure) throw new Error(`${file} failed: ${failure.message}`);
    if (status === 'ready') return id;
  }
}

/** Takes someone from sign-up to live, as the app would. */
export async function enrol(
  ctx: Context,
  person: Person,
  codeFor: (email: string) => string,
): Promise<DemoMember> {
  const { displayName, gender, genderGroup, intent, bio, interests, age, seeks, intro } = person;
  const email = emailOf(person);
  const dob = new Date(Date.now() - (age + 0.25) * 365.25 * DAY).toISOString().slice(0, 10);
  // Sign-ups are limited for each network, so everyone comes from their own, in the documentation range.
  const ip = `2001:db8:${randomInt(9999)}:${randomInt(9999)}::1`;
  const client = (token?: string) => createApiClient(localUrlOf(ctx), { token, ip });

  const signedUp = await client().signUp({ body: { email, password: DEMO_PASSWORD, dob } });
  const confirmed = await client(signedUp.accessToken).verifyCode({ body: { email, code: codeFor(email) } });
  const member = actAs(ctx, (await client(confirmed.accessToken).getMe()).id, person);
  const { api } = member;

  await api.updateProfile({ body: { displayName, gender, genderGroup, intent, bio, interests } });
  const media = await drawnMedia(person);
  for (const photo of media.photos) await upload(member, 'photo', photo);
  const id = await upload(member, 'video', media.intro);
  await api.updateMedia({ params: { id }, body: { prompt: intro.prompt, caption: intro.caption } });
  await api.setLocation({ body: homeOf(person, FIRST_CENTRE) });
  // Filters are mutual, so narrower ones would leave some newcomers with an empty deck.
  await api.setPreferences({
    body: {
      genders: seeks,
      ageMin: LIMITS.age.min,
      ageMax: LIMITS.age.max,
      maxKm: 50,
      intents: Intent.options,
    },
  });
  await api.goLive();
  return member;
}
