import type { Access } from '@second-take/contract';
import { Refusal } from './errors';
import type { MemberZone } from './time';

export interface Caller extends MemberZone {
  id: string;
  signInId: string;
  tokenExpiresAt: Date;
  confirmed: boolean;
  role: 'member' | 'moderator';
  status: 'active' | 'paused' | 'suspended';
}

/** Undefined when the token is wrong or expired, or its sign-in has ended. */
export type Authenticate = (accessToken: string) => Promise<Caller | undefined>;

export const bearerToken = (authorization: string | undefined): string | undefined =>
  /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];

export const signedOut = () => new Refusal('signed_out', 'Please sign in again.');

export function requireAccess(access: Exclude<Access, 'public'>, caller: Caller | undefined): asserts caller {
  if (!caller) throw signedOut();
  if (access === 'account') return;
  if (!caller.confirmed) throw new Refusal('unconfirmed', 'Confirm your e-mail address first.');
  if (caller.status === 'suspended') throw new Refusal('suspended', 'Your account is suspended.');
  if (access === 'moderator' && caller.role !== 'moderator')
    throw new Refusal('not_allowed', 'Only moderators can do that.');
}
