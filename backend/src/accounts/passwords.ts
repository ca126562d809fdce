import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';

/** The library's defaults are OWASP's: Argon2id, 19 MiB, two iterations. */
export function hashSecret(secret: string): Promise<string> {
  return hash(secret);
}

const dummyHash = hashSecret(randomUUID());

/** Takes equally long without a `storedHash`, so that timing does not reveal which accounts exist. */
export async function verifySecret(
  storedHash: string | undefined,
  secret: string,
): Promise<boolean> {
  const matches = await verify(storedHash ?? (await dummyHash), secret);
  return matches && storedHash !== undefined;
}
