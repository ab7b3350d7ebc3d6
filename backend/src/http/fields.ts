import { nameProblem } from '@hoops/core/player/credentials.ts';
import { z } from 'zod';

/** Text that one of core's rules checks. The rule's problem code is what the client gets for the field. */
export function checkedText(problemOf: (typed: string) => string | undefined): z.ZodString {
  return z.string().superRefine((typed, context) => {
    const problem = problemOf(typed);
    if (problem) context.addIssue({ code: 'custom', message: problem });
  });
}

export const nameField = checkedText(nameProblem).trim();

export const uuidField = z.guid().toLowerCase();

/** The id of a drill, a badge or a test. */
export const slugField = z.string().regex(/^[\w-]{1,80}$/);

export const idParams = z.object({ id: uuidField });

const withinEra = (text: string): boolean => text >= '1900' && text < '9999';

/** `YYYY-MM-DD`. */
export const dateField = z.iso.date().refine(withinEra);

/** Any ISO instant, given back in UTC with milliseconds, so that instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true })
  .refine(withinEra)
  .transform((text) => new Date(text).toISOString());
