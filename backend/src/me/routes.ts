import type { AccountSettings } from '@hoops/core/player/account.ts';
import { eq } from 'drizzle-orm';
import type { Api } from '../http/api.ts';
import { changeAvatar } from '../media/images.ts';
import type { Services } from '../services.ts';
import { accountOf, loadUser, lockUser } from './accounts.ts';
import { settingsEdit } from './schemas.ts';
import { users, type User } from './tables.ts';

/** The fields of an edit that are later than the stored ones. An undated or future edit counts as made now. */
function winningFields(user: User, edit: Partial<AccountSettings>, claimedAt: number, now: number): Partial<User> {
  const settingsEditedAt = { ...user.settingsEditedAt };
  const winners = (Object.entries(edit) as [keyof AccountSettings, unknown][]).filter(([field, value]) => {
    const storedAt = settingsEditedAt[field] ?? -Infinity;
    const editedAt = claimedAt > now ? Math.max(now, storedAt + 1) : claimedAt;
    const wins = editedAt === storedAt ? JSON.stringify(value) > JSON.stringify(user[field]) : editedAt > storedAt;
    if (wins) settingsEditedAt[field] = editedAt;
    return wins;
  });
  return { ...Object.fromEntries(winners), settingsEditedAt };
}

export function meRoutes(api: Api, { db, clock }: Services): void {
  api.get('/me', { schema: { summary: 'The account' } }, async ({ userId }) =>
    accountOf(await loadUser(db, userId), clock.now()),
  );

  api.patch('/me', { schema: { summary: 'Change settings', body: settingsEdit } }, ({ userId, body }) =>
    db.transaction(async (tx) => {
      const { updatedAt, ...edit } = body;
      const user = await lockUser(tx, userId);
      const now = clock.now();
      const changes = winningFields(user, edit, updatedAt ? Date.parse(updatedAt) : Infinity, now.getTime());
      if (changes.avatarUrl !== undefined) await changeAvatar(tx, user, changes.avatarUrl);
      await tx.update(users).set(changes).where(eq(users.id, userId));
      return accountOf({ ...user, ...changes }, now);
    }),
  );
}
