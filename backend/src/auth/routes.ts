import { MINUTE_MS } from '@hoops/core/dates.ts';
import type { SignedIn } from '@hoops/core/player/account.ts';
import {
  cleanEmail,
  cleanHandle,
  emailProblem,
  handleProblem,
  passwordProblem,
} from '@hoops/core/player/credentials.ts';
import { LANGUAGES } from '@hoops/core/player/terms.ts';
import { eq, or } from 'drizzle-orm';
import { z } from 'zod';
import type { Db } from '../db/database.ts';
import type { Api } from '../http/api.ts';
import { checkedText, choiceField, nameField, omissible } from '../http/fields.ts';
import { Refusal } from '../http/refusal.ts';
import { accountOf, loadUser, lockUser } from '../me/accounts.ts';
import { timeZoneField } from '../me/schemas.ts';
import { users, type User } from '../me/tables.ts';
import type { Services } from '../services.ts';
import { issueAccessToken } from './accessTokens.ts';
import { hashPassword, userWithPassword, wrongCredentials } from './passwords.ts';
import { beginSignIn, endSignIn, renewSignIn } from './refreshTokens.ts';
import { keptSecret } from './secret.ts';
import { throttle } from './throttle.ts';

const signUpBody = z.object({
  email: checkedText(emailProblem).overwrite(cleanEmail),
  password: checkedText(passwordProblem),
  displayName: nameField,
  handle: checkedText(handleProblem).overwrite(cleanHandle),
  under16: z.boolean(),
  locale: omissible(choiceField(LANGUAGES)),
  // The phone reports it, so a zone that this server does not know must not block the sign-up.
  timeZone: timeZoneField.optional().catch(undefined),
});
const loginBody = z.object({ email: z.string().max(1000).overwrite(cleanEmail), password: z.string().max(1000) });
const tokenBody = z.object({ refreshToken: z.string().max(1000) });

const open = { config: { public: true }, bodyLimit: 16 * 1024 };

async function createUser(db: Db, values: typeof users.$inferInsert): Promise<User> {
  const [user] = await db.insert(users).values(values).onConflictDoNothing().returning();
  if (user) return user;
  const { email, handle } = values;
  const holders = await db
    .select()
    .from(users)
    .where(or(eq(users.email, email), eq(users.handle, handle)));
  throw new Refusal(409, 'conflict', 'The email or the handle is taken.', {
    fields: {
      email: holders.some((holder) => holder.email === email) ? 'emailTaken' : undefined,
      handle: holders.some((holder) => holder.handle === handle) ? 'handleTaken' : undefined,
    },
  });
}

export async function authRoutes(api: Api, services: Services): Promise<void> {
  const { db, clock, settings } = services;
  const refreshSecret = await keptSecret(db, 'refreshTokens');

  function signedIn(user: User, refreshToken: string): SignedIn {
    const now = clock.now();
    return { accessToken: issueAccessToken(api, user.id, now), refreshToken, user: accountOf(user, now) };
  }

  function throttleAddress(address: string): Promise<void> {
    return throttle(services, `address ${address}`, { attempts: settings.signInsPerAddress, windowMs: 10 * MINUTE_MS });
  }

  api.post('/auth/signup', { ...open, schema: { summary: 'Create an account', body: signUpBody } }, async (request) => {
    await throttleAddress(request.ip);
    const { password, ...profile } = request.body;
    const passwordHash = await hashPassword(password, settings);
    return db.transaction(async (tx) => {
      const user = await createUser(tx, { ...profile, passwordHash, createdAt: clock.now() });
      return signedIn(user, await beginSignIn(tx, user.id, clock.now()));
    });
  });

  api.post('/auth/login', { ...open, schema: { summary: 'Sign in', body: loginBody } }, async (request) => {
    await throttleAddress(request.ip);
    const user = await userWithPassword(services, { ...request.body, address: request.ip });
    return db.transaction(async (tx) => {
      // The password may have been changed while it was being checked, and that change ends every earlier sign-in.
      if ((await lockUser(tx, user.id)).passwordHash !== user.passwordHash) throw wrongCredentials();
      return signedIn(user, await beginSignIn(tx, user.id, clock.now()));
    });
  });

  api.post('/auth/refresh', { ...open, schema: { summary: 'Get new tokens', body: tokenBody } }, async ({ body }) => {
    const { userId, refreshToken } = await renewSignIn(db, refreshSecret, body.refreshToken, clock.now());
    return signedIn(await loadUser(db, userId), refreshToken);
  });

  api.post('/auth/logout', { ...open, schema: { summary: 'Sign out', body: tokenBody } }, async ({ body }, reply) => {
    await endSignIn(db, body.refreshToken);
    return reply.status(204).send();
  });
}
