import { createHmac, randomBytes } from 'node:crypto';
import { DAY_MS } from '@hoops/core/dates.ts';
import { and, eq, gt, or, type SQL } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { digestOf } from '../digest.ts';
import { unauthorized } from '../http/refusal.ts';
import { signIns } from './tables.ts';

/** Counted from the last use, and long enough to outlast an off-season. */
export const REFRESH_LIFETIME_MS = 180 * DAY_MS;

const expiryFrom = (now: Date): Date => new Date(now.getTime() + REFRESH_LIFETIME_MS);

function heldBy(token: string): SQL | undefined {
  return or(eq(signIns.tokenHash, digestOf(token)), eq(signIns.previousHash, digestOf(token)));
}

/** Returns the new sign-in's refresh token. */
export async function beginSignIn(db: Db, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db.insert(signIns).values({ userId, tokenHash: digestOf(token), expiresAt: expiryFrom(now) });
  return token;
}

/** The successor is derived from the token, so a repeat, or two refreshes at once, get the same one. */
export async function renewSignIn(
  db: Db,
  secret: string,
  token: string,
  now: Date,
): Promise<{ userId: string; refreshToken: string }> {
  const refreshToken = createHmac('sha256', secret).update(token).digest('base64url');
  const [signIn] = await db
    .update(signIns)
    .set({ tokenHash: digestOf(refreshToken), previousHash: digestOf(token), expiresAt: expiryFrom(now) })
    .where(and(heldBy(token), gt(signIns.expiresAt, now)))
    .returning({ userId: signIns.userId });
  if (!signIn) throw unauthorized();
  return { userId: signIn.userId, refreshToken };
}

export async function endSignIn(db: Db, token: string): Promise<void> {
  await db.delete(signIns).where(heldBy(token));
}

export async function endAllSignIns(db: Db, userId: string): Promise<void> {
  await db.delete(signIns).where(eq(signIns.userId, userId));
}
