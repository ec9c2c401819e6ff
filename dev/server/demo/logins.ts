import type { Person } from './cast';
import { type DemoMember, emailOf } from './member';

export const DEMO_PASSWORD = 'second-take';
export const MODERATOR = 'Robin';

/** The members that a developer plays. All the others play themselves. */
const LOGINS = new Map([
  ['Theo', 'free member'],
  ['Maya', 'subscriber'],
  [MODERATOR, 'moderator'],
]);

export const isLogin = ({ displayName }: Person): boolean => LOGINS.has(displayName);

export function describeLogins(members: DemoMember[]): string[] {
  const lines = [...LOGINS].flatMap(([name, role]) => {
    const member = members.find(({ person }) => person.displayName === name);
    return member ? `  ${emailOf(member.person).padEnd(26)}${role}` : [];
  });
  return lines.length > 0 ? ['', `Demo logins, with the password ${DEMO_PASSWORD}`, ...lines] : [];
}
