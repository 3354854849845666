import { hash, verify } from "@node-rs/argon2";

// Keyboards differ in how they compose an accented letter.
const composed = (password: string): string => password.normalize("NFKC");

export function hashPassword(password: string): Promise<string> {
  return hash(composed(password));
}

/** Takes as long for an account that does not exist as for one that does. */
export async function passwordMatches(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, composed(password));
  await hashPassword(password);
  return false;
}
