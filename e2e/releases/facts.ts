import { sql } from 'drizzle-orm';
import type { StandIn } from '../../backend/tests/support/standIn.ts';

/** What a later release must still find: the embedded database's format, and the figures that users see. */
export async function factsOf({ db }: StandIn, call, { teamId, seasonId }) {
  const { rows } = await db.execute(sql`select current_setting('server_version_num')::int / 10000 as major`);
  const team = await call('coach', `/teams/${teamId}`);
  return {
    // A data folder opens only in the major version of PostgreSQL that wrote it.
    postgresMajor: rows[0].major,
    overalls: (await call('player', '/combine-runs')).items.map(({ overall }) => overall),
    sessions: (await call('player', '/sessions')).items.length,
    season: await call('player', `/seasons/${seasonId}/summary`),
    badges: (await call('player', '/badges')).items.length,
    challenges: (await call('player', '/challenges')).items.map(({ status }) => status).sort(),
    endorsements: (await call('player', '/endorsements')).items.length,
    roster: team.roster.map(({ name }) => name).sort(),
    lineup: team.lineup,
    plays: (await call('coach', `/teams/${teamId}/plays`)).items.map(({ name }) => name).sort(),
    practices: (await call('coach', `/teams/${teamId}/practices`)).items.length,
  };
}
