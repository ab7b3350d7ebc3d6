import type { PlayerReport } from '@hoops/core/coaching/report.ts';
import { GAMES, SEASONS } from '@hoops/core/games/game.ts';
import { PLANS, SESSIONS } from '@hoops/core/plan/session.ts';
import { COMBINE_RUNS } from '@hoops/core/rating/run.ts';
import type { RecordKind, SyncedRecord } from '@hoops/core/sync/records.ts';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../db/database.ts';
import { notFound } from '../http/refusal.ts';
import { users } from '../me/tables.ts';
import { localDate } from '../quotas/week.ts';
import { readRecords } from '../records/read.ts';
import { records } from '../records/tables.ts';
import { rosterEntries } from '../teams/tables.ts';
import { readEndorsements } from './endorsements.ts';
import { isRecent } from './recent.ts';
import { endorsements } from './tables.ts';

/** A 404 unless the entry is on this team and has an account. The caller checks that the reader coaches the team. */
export async function readReport(db: Db, teamId: string, entryId: string, now: Date): Promise<PlayerReport> {
  const [member] = await db
    .select({ user: users, entryLevel: rosterEntries.level })
    .from(rosterEntries)
    .innerJoin(users, eq(users.id, rosterEntries.userId))
    .where(and(eq(rosterEntries.teamId, teamId), eq(rosterEntries.id, entryId)));
  if (!member) throw notFound();
  const { id: userId, level, focusSkills, timeZone } = member.user;

  async function recent<Value extends SyncedRecord>(kind: RecordKind<Value>): Promise<Value[]> {
    const rows = await db
      .select({ data: records.data })
      .from(records)
      .where(isRecent(kind, [userId], now));
    return rows.map(({ data }) => data as Value);
  }

  return {
    userId,
    level: level ?? member.entryLevel,
    focusSkills,
    today: localDate(now, timeZone),
    runs: await readRecords(db, { userId }, COMBINE_RUNS),
    seasons: await readRecords(db, { userId }, SEASONS),
    games: await readRecords(db, { userId }, GAMES),
    sessions: await recent(SESSIONS),
    plans: await recent(PLANS),
    endorsements: await readEndorsements(db, and(eq(endorsements.teamId, teamId), eq(endorsements.playerId, userId))),
  };
}
