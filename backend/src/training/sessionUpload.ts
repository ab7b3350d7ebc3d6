import { PHASES } from '@hoops/core/catalog/drill.ts';
import { MAX_REPS, MAX_SECONDS, MAX_SESSION_ITEMS, resultProblems } from '@hoops/core/plan/result.ts';
import { REASONS, SESSION_STATUSES, plans, type Session, type SessionItem } from '@hoops/core/plan/session.ts';
import { SKILLS } from '@hoops/core/player/terms.ts';
import type { SyncedRecord } from '@hoops/core/sync/records.ts';
import { z } from 'zod';
import { dateField, instantField, slugField, uuidField } from '../http/fields.ts';
import { invalid, refuseProblems } from '../http/refusal.ts';
import { loadUser } from '../me/accounts.ts';
import { localDate } from '../quotas/week.ts';
import { readRecord } from '../records/read.ts';
import type { RecordContext } from '../records/recordRoutes.ts';

const MAX_DRILL_MINUTES = 120;
const MAX_UTC_OFFSET_MIN = 14 * 60;

const count = z.int().min(0).max(MAX_REPS);

const itemBody = z.object({
  drillId: slugField,
  skill: z.enum(SKILLS),
  phase: z.enum(PHASES),
  measure: z.enum(['makes', 'reps', 'seconds']),
  minutes: z.number().positive().max(MAX_DRILL_MINUTES),
  jumps: count,
  reason: z.enum(REASONS),
  // A target steps up from the best result that can be entered.
  targetReps: z
    .int()
    .min(1)
    .max(2 * MAX_REPS),
  madeReps: count.optional(),
  attempts: count.optional(),
  targetSeconds: z
    .number()
    .positive()
    .max(2 * MAX_SECONDS)
    .optional(),
  seconds: z.number().optional(),
  step: z.enum(['up', 'down']).optional(),
  outcome: z.enum(['done', 'skipped']).optional(),
});

export const sessionBody = z.object({
  planId: uuidField.nullable(),
  day: z.int().min(1).max(7),
  items: z.array(itemBody).min(1).max(MAX_SESSION_ITEMS),
  status: z.enum(SESSION_STATUSES),
  lighter: z.boolean().optional(),
  completedAt: instantField.optional(),
  completedOn: dateField.optional(),
  utcOffsetMin: z.int().min(-MAX_UTC_OFFSET_MIN).max(MAX_UTC_OFFSET_MIN).optional(),
});

function itemProblems(item: SessionItem, index: number): [string, string][] {
  const problems: Record<string, string> = { ...resultProblems(item) };
  if ((item.measure === 'makes') !== (item.attempts !== undefined))
    problems.attempts = item.attempts ? 'invalid' : 'required';
  return Object.entries(problems).map(([field, problem]) => [`items.${index}.${field}`, problem]);
}

export async function checkSession(
  upload: z.infer<typeof sessionBody> & SyncedRecord,
  { tx, userId, previous }: RecordContext<Session>,
): Promise<Session> {
  refuseProblems(Object.fromEntries(upload.items.flatMap(itemProblems)));
  const { planId } = upload;
  if (planId && planId !== previous?.planId && !(await readRecord(tx, { userId }, plans, planId))) {
    throw invalid({ planId: 'notFound' });
  }

  const items = upload.items.map((item): SessionItem =>
    (item.madeReps ?? item.seconds) === undefined ? item : { ...item, outcome: 'done' },
  );
  if (upload.status !== 'done') return { ...upload, items };
  const completedAt = upload.completedAt ?? upload.updatedAt;
  const completedOn = upload.completedOn ?? localDate(new Date(completedAt), (await loadUser(tx, userId)).timeZone);
  return { ...upload, items, completedAt, completedOn };
}
