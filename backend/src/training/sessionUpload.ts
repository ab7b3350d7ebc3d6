import { PHASES } from '@hoops/core/catalog/drill.ts';
import { MAX_REPS, MAX_SECONDS, MAX_SESSION_ITEMS, resultProblems } from '@hoops/core/plan/result.ts';
import { REASONS, SESSION_STATUSES, PLANS, type Session, type SessionItem } from '@hoops/core/plan/session.ts';
import { SKILLS } from '@hoops/core/player/terms.ts';
import type { SyncedRecord } from '@hoops/core/sync/records.ts';
import { z } from 'zod';
import { choiceField, dateField, instantField, omissible, slugField, uuidField } from '../http/fields.ts';
import { invalid, refuseProblems } from '../http/refusal.ts';
import { loadUser } from '../me/accounts.ts';
import { localDate } from '../quotas/week.ts';
import { isAheadOf } from '../records/lastEdit.ts';
import { readRecord } from '../records/read.ts';
import type { RecordContext } from '../records/recordRoutes.ts';

const MAX_DRILL_MINUTES = 120;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const count = z.int().min(0).max(MAX_REPS);

const itemBody = z.object({
  drillId: slugField,
  skill: choiceField(SKILLS),
  phase: choiceField(PHASES),
  measure: choiceField(['makes', 'reps', 'seconds']),
  minutes: z.number().positive().max(MAX_DRILL_MINUTES),
  jumps: count,
  reason: choiceField(REASONS),
  // A target steps up from the best result that can be entered.
  targetReps: z
    .int()
    .min(1)
    .max(2 * MAX_REPS),
  madeReps: omissible(count),
  attempts: omissible(count),
  targetSeconds: omissible(
    z
      .number()
      .positive()
      .max(2 * MAX_SECONDS),
  ),
  seconds: omissible(z.number()),
  step: omissible(choiceField(['up', 'down'])),
  outcome: omissible(choiceField(['done', 'skipped'])),
});

export const sessionBody = z.object({
  planId: uuidField.nullable(),
  day: z.int().min(1).max(7),
  items: z.array(itemBody).min(1).max(MAX_SESSION_ITEMS),
  status: choiceField(SESSION_STATUSES),
  lighter: omissible(z.boolean()),
  completedAt: omissible(instantField),
  completedOn: omissible(dateField),
  utcOffsetMin: omissible(z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN)),
});

function itemProblems(item: SessionItem, index: number): [string, string][] {
  const problems: Record<string, string> = { ...resultProblems(item) };
  if ((item.measure === 'makes') !== (item.attempts !== undefined))
    problems.attempts = item.attempts ? 'invalid' : 'required';
  return Object.entries(problems).map(([field, problem]) => [`items.${index}.${field}`, problem]);
}

export async function checkSession(
  upload: z.infer<typeof sessionBody> & SyncedRecord,
  { tx, userId, previous, now }: RecordContext<Session>,
): Promise<Session> {
  refuseProblems(Object.fromEntries(upload.items.flatMap(itemProblems)));
  const { planId } = upload;
  if (planId && planId !== previous?.planId && !(await readRecord(tx, { userId }, PLANS, planId))) {
    throw invalid({ planId: 'notFound' });
  }

  const items = upload.items.map((item): SessionItem =>
    (item.madeReps ?? item.seconds) === undefined ? item : { ...item, outcome: 'done' },
  );
  if (upload.status !== 'done') return { ...upload, items };
  // A session from a clock that is ahead would stay the last one and hold the streak still, so it is dated on arrival.
  const claimedAt = upload.completedAt ?? upload.updatedAt;
  const [completedAt, claimedOn] = isAheadOf(now, claimedAt) ? [now.toISOString()] : [claimedAt, upload.completedOn];
  const completedOn = claimedOn ?? localDate(new Date(completedAt), (await loadUser(tx, userId)).timeZone);
  return { ...upload, items, completedAt, completedOn };
}
