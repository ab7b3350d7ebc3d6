import { MAX_FOCUS_SKILLS, MIN_TRAINING_DAYS, type AccountSettings } from '@hoops/core/player/account.ts';
import { GEAR, LANGUAGES, LENGTH_UNITS, LEVELS, POSITIONS, SKILLS } from '@hoops/core/player/terms.ts';
import uniq from 'lodash/uniq.js';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { instantField, nameField } from '../http/fields.ts';

export const timeZoneField = z.string().max(64).refine(IANAZone.isValidZone, 'unknownTimeZone');

const settings = z.object({
  displayName: nameField,
  position: z.enum(POSITIONS).nullable(),
  level: z.enum(LEVELS).nullable(),
  focusSkills: z.array(z.enum(SKILLS)).overwrite(uniq).max(MAX_FOCUS_SKILLS),
  coachModeOn: z.boolean(),
  locale: z.enum(LANGUAGES),
  units: z.enum(LENGTH_UNITS),
  timeZone: timeZoneField,
  gear: z.array(z.enum(GEAR)).overwrite(uniq),
  trainingDays: z
    .array(z.int().min(1).max(7))
    .overwrite((days) => uniq(days).sort())
    .min(MIN_TRAINING_DAYS),
  arenaVisible: z.boolean(),
  avatarUrl: z.string().max(200).nullable(),
}) satisfies z.ZodType<AccountSettings>;

export const settingsEdit = settings.partial().extend({ updatedAt: instantField.optional() });
