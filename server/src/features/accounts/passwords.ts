import { hash, verify } from '@node-rs/argon2';

// Keyboards differ in how they compose an accented letter.
const canonical = (password: string) => password.normalize('NFKC');

/** argon2id, at the library's OWASP-recommended cost. */
export const hashPassword = (password: string): Promise<string> => hash(canonical(password));

/** Takes as long without a stored hash as with one, so that timing does not show who is a member. */
export async function passwordFits(password: string, stored: string | null | undefined): Promise<boolean> {
  if (stored) return verify(stored, canonical(password));
  await hashPassword(password);
  return false;
}
