import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { cleanEmail } from '@hoops/core/player/credentials.ts';
import { eq } from 'drizzle-orm';
import { hashPassword, replacePassword } from '../auth/passwords.ts';
import { openDatabase, type Db } from '../db/database.ts';
import { users } from '../me/tables.ts';
import { readSettings, type Environment, type Settings } from '../settings.ts';
import { backUp } from './backup.ts';
import { restore } from './restore.ts';

const USAGE = `With no command, the server starts. These use DATA_DIR or DATABASE_URL as the server does:
  backup <file>           Writes everything to a new file
  restore <file>          Fills a new database from a backup
  reset-password <email>  Gives an account a new password, and signs its devices out`;

async function withDatabase<Result>(settings: Settings, use: (db: Db) => Promise<Result>): Promise<Result> {
  // A mistyped folder must not turn into a backup of nothing.
  if (!settings.databaseUrl && !existsSync(settings.dataDir)) {
    throw new Error(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
  const { db, close } = await openDatabase(settings);
  try {
    return await use(db);
  } finally {
    await close();
  }
}

/** The password is made here, so that it is in no shell history. */
async function resetPassword(db: Db, email: string, settings: Settings): Promise<string> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  if (!user) throw new Error(`No account has the email ${email}.`);
  const password = randomBytes(8).toString('hex');
  await replacePassword(db, user.id, await hashPassword(password, settings));
  return `The new password of @${user.handle} is ${password}`;
}

/** Runs an operator's command and returns what to tell them. */
export async function runCommand(args: string[], env: Environment): Promise<string> {
  const [command, argument] = args;
  if (!argument || args.length > 2) throw new Error(USAGE);
  const settings = readSettings(env);
  switch (command) {
    case 'backup':
      return `Wrote ${await withDatabase(settings, (db) => backUp(db, argument))} rows to ${argument}`;
    case 'restore':
      return `Restored ${await restore(settings, argument)} rows from ${argument}`;
    case 'reset-password':
      return withDatabase(settings, (db) => resetPassword(db, cleanEmail(argument), settings));
    default:
      throw new Error(USAGE);
  }
}
