import ipaddr from 'ipaddr.js';
import type { Context } from '../../platform/context';
import type { RateLimit } from '../../platform/rate-limits';

/** Who is asking about which e-mail address. */
export interface Attempt {
  email: string;
  ip: string;
}

interface AddressLimit {
  fromOneIp: RateLimit;
  fromAnywhere: RateLimit;
}

/** The ceiling is far above what one IP address can spend, so one stranger cannot lock the owner out. */
const perAddress = (limit: Omit<RateLimit, 'scope'>, ceiling: number): AddressLimit => ({
  fromOneIp: { ...limit, scope: 'service' },
  fromAnywhere: { ...limit, scope: 'service', name: `${limit.name}-ceiling`, points: ceiling },
});

export const WRONG_PASSWORDS = perAddress(
  { name: 'passwords', points: 10, seconds: 900, message: 'Too many wrong passwords.' },
  100,
);
export const CODES_SENT = perAddress(
  { name: 'codes', points: 5, seconds: 3600, message: 'You’ve asked for several codes.' },
  25,
);
// Enough to use up four codes, which leaves the owner their fifth.
export const WRONG_CODES = perAddress(
  { name: 'guesses', points: 24, seconds: 3600, message: 'Too many wrong codes.' },
  120,
);

const SIGN_UPS: RateLimit = {
  name: 'sign-ups',
  points: 20,
  seconds: 3600,
  scope: 'service',
  message: 'There have been many sign-ups from your network.',
};

/** One IPv6 subscriber holds a whole /64. */
function subscriberOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return ip;
  return ipaddr.process(ip).toByteArray().slice(0, 8).join('.');
}

export const spendSignUp = ({ limits }: Context, ip: string): Promise<void> =>
  limits.spend(SIGN_UPS, subscriberOf(ip));

/** Spends before the outcome is known, so that parallel tries cannot slip past. Returns the refund. */
export async function spendAttempt(
  { limits }: Context,
  { fromOneIp, fromAnywhere }: AddressLimit,
  { email, ip }: Attempt,
) {
  const pair = `${email} ${subscriberOf(ip)}`;
  await limits.spend(fromOneIp, pair);
  await limits.spend(fromAnywhere, email);
  return () => Promise.all([limits.refund(fromOneIp, pair), limits.refund(fromAnywhere, email)]);
}
