import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { secrets } from './tables.ts';

/** Made on first use and kept in the database, where every API process finds the same one. */
export async function keptSecret(db: Db, name: 'accessTokens' | 'refreshTokens'): Promise<string> {
  await db
    .insert(secrets)
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  const [secret] = await db.select().from(secrets).where(eq(secrets.name, name));
  return secret!.value;
}
