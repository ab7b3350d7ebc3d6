import type { List } from '@hoops/core/api/list.ts';
import { playDamage, type Play, type PlayNotice } from '@hoops/core/board/play.ts';
import type { DiagramFrame } from '@hoops/core/court/diagram.ts';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { idParams, instantField, nameField, omissible, uuidField } from '../http/fields.ts';
import { invalid } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { memberIds, requireCoach } from '../teams/access.ts';
import { readNotices, readPlay, readPlaybook } from './read.ts';
import { savePlay } from './save.ts';
import { plays } from './tables.ts';

const MAX_PLAY_BYTES = 512 * 1024;

const editBody = z.object({
  teamId: uuidField,
  name: nameField,
  frames: z.array(z.unknown()).describe('Diagram frames: t, markers and lines'),
  updatedAt: instantField,
  baseUpdatedAt: omissible(instantField),
});

function checkedFrames(frames: unknown[]): DiagramFrame[] {
  const damage = playDamage(frames);
  if (damage) throw invalid({ [`frames.${damage.frame}`]: damage.code });
  return frames as DiagramFrame[];
}

export function playRoutes(api: Api, { db, clock, events }: Services): void {
  const about = (summary: string): { schema: { summary: string; params: typeof idParams } } => ({
    schema: { summary, params: idParams },
  });

  /** Sent whenever what the players see of a play changes, so that their lists follow. */
  async function tellTeam({ id, teamId }: Play): Promise<void> {
    await events.publish(await memberIds(db, teamId), { type: 'play.shared', teamId, playId: id });
  }

  async function coachedPlay(id: string, userId: string): Promise<Play> {
    const play = await readPlay(db, id, userId);
    await requireCoach(db, play.teamId, userId);
    return play;
  }

  async function setShared(id: string, userId: string, sharedAt: Date | null): Promise<Play> {
    const play = await coachedPlay(id, userId);
    const differs = and(eq(plays.id, id), (sharedAt ? isNull : isNotNull)(plays.sharedAt));
    const changed = await db.update(plays).set({ sharedAt }).where(differs).returning({ id: plays.id });
    if (changed.length > 0) await tellTeam(play);
    return readPlay(db, id, userId);
  }

  api.get(
    '/teams/:id/plays',
    about("A team's plays; for a player, the shared ones"),
    async ({ params, userId }): Promise<List<Play>> => ({ items: await readPlaybook(db, params.id, userId) }),
  );

  api.get(
    '/plays/news',
    { schema: { summary: 'Plays lately shared with the teams that you play for' } },
    async ({ userId }): Promise<List<PlayNotice>> => ({ items: await readNotices(db, userId, clock.now()) }),
  );

  api.get('/plays/:id', about('A play'), ({ params, userId }) => readPlay(db, params.id, userId));

  api.put(
    '/plays/:id',
    {
      bodyLimit: MAX_PLAY_BYTES,
      schema: { summary: 'Save a play; a stale base gets 409', params: idParams, body: editBody },
    },
    async ({ params: { id }, body, userId }) => {
      const edit = { ...body, frames: checkedFrames(body.frames) };
      const { changed, play } = await db.transaction(async (tx) => ({
        changed: await savePlay(tx, id, edit, userId, clock.now()),
        play: await readPlay(tx, id, userId),
      }));
      if (changed && play.sharedAt) await tellTeam(play);
      return play;
    },
  );

  api.post('/plays/:id/share', about('Share a play with its team'), ({ params, userId }) =>
    setShared(params.id, userId, clock.now()),
  );

  api.delete('/plays/:id/share', about('Take a play back from the players'), ({ params, userId }) =>
    setShared(params.id, userId, null),
  );

  api.delete('/plays/:id', about('Delete a play'), async ({ params, userId }, reply) => {
    const play = await coachedPlay(params.id, userId);
    await db.delete(plays).where(eq(plays.id, play.id));
    if (play.sharedAt) await tellTeam(play);
    return reply.code(204).send();
  });
}
