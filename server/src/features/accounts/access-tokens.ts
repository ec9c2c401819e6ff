import { subtle, type webcrypto } from 'node:crypto';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../platform/context';
import { keyedHash } from '../../platform/keyed-hash';
import type { Settings } from '../../platform/settings';
import { later, MINUTE } from '../../platform/time';

const LIFETIME = 15 * MINUTE;

const keys = new WeakMap<Settings, Promise<webcrypto.CryptoKey>>();

function signingKey(settings: Settings): Promise<webcrypto.CryptoKey> {
  const key =
    keys.get(settings) ??
    subtle.importKey(
      'raw',
      Buffer.from(keyedHash(settings, 'access token', 'key')),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    );
  keys.set(settings, key);
  return key;
}

export async function signAccessToken(
  { settings, clock }: Pick<Context, 'settings' | 'clock'>,
  userId: string,
  signInId: string,
): Promise<string> {
  return new SignJWT({ sid: signInId })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(userId)
    .setIssuedAt(clock.now())
    .setExpirationTime(later(clock.now(), LIFETIME))
    .sign(await signingKey(settings));
}

export async function readAccessToken({ settings, clock }: Context, token: string) {
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, await signingKey(settings), {
      algorithms: ['HS256'],
      currentDate: clock.now(),
    });
    return { signInId: payload.sid, tokenExpiresAt: new Date(payload.exp * 1000) };
  } catch (error) {
    if (error instanceof errors.JOSEError) return undefined;
    throw error;
  }
}
