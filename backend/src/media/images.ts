import { randomBytes } from 'node:crypto';
import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { digestOf } from '../digest.ts';
import { invalid, Refusal } from '../http/refusal.ts';
import { lockUser } from '../me/accounts.ts';
import type { User } from '../me/tables.ts';
import { images } from './tables.ts';

export const MAX_STORED_MB = 100;

/** Returns the image's URL. The same picture again gets the same one, so a retry stores nothing twice. */
export async function storeImage(tx: Db, userId: string, content: Buffer, now: Date): Promise<string> {
  await lockUser(tx, userId);
  const contentHash = digestOf(content);
  const stored = await tx
    .select({ url: images.url, contentHash: images.contentHash, bytes: sql<number>`octet_length(${images.content})` })
    .from(images)
    .where(eq(images.userId, userId));
  const same = stored.find((image) => image.contentHash === contentHash);
  if (same) return same.url;
  if (stored.reduce((total, { bytes }) => total + bytes, content.length) > MAX_STORED_MB * 1024 * 1024) {
    throw new Refusal(409, 'mediaFull', `An account can store ${MAX_STORED_MB} MB of images.`);
  }
  const url = `/media/${randomBytes(16).toString('hex')}.webp`;
  await tx.insert(images).values({ url, userId, contentHash, content, createdAt: now });
  return url;
}

/** An avatar must be the user's own upload. The one that it replaces is deleted, so its URL stops working. */
export async function changeAvatar(tx: Db, user: User, avatarUrl: string | null): Promise<void> {
  if (avatarUrl === user.avatarUrl) return;
  if (avatarUrl !== null && !(await tx.$count(images, and(eq(images.url, avatarUrl), eq(images.userId, user.id))))) {
    throw invalid({ avatarUrl: 'notYourUpload' });
  }
  if (user.avatarUrl) await tx.delete(images).where(eq(images.url, user.avatarUrl));
}
