import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are argon2id at OWASP's recommended cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long where there is no hash, so timing does not show which accounts exist. */
export async function matchesPassword(
  stored: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (stored) return verify(stored, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
