import { MAX_FOCUS_SKILLS, MIN_TRAINING_DAYS, type AccountSettings } from '@hoops/core/player/account.ts';
import { GEAR, LANGUAGES, LENGTH_UNITS, LEVELS, POSITIONS, SKILLS } from '@hoops/core/player/terms.ts';
import uniq from 'lodash/uniq.js';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { choiceField, instantField, nameField, omissible } from '../http/fields.ts';

export const timeZoneField = z.string().trim().max(64).refine(IANAZone.isValidZone, 'unknownTimeZone');

const settings = z.object({
  displayName: nameField,
  position: choiceField(POSITIONS).nullable(),
  level: choiceField(LEVELS).nullable(),
  focusSkills: z.array(choiceField(SKILLS)).overwrite(uniq).max(MAX_FOCUS_SKILLS),
  coachModeOn: z.boolean(),
  locale: choiceField(LANGUAGES),
  units: choiceField(LENGTH_UNITS),
  timeZone: timeZoneField,
  gear: z.array(choiceField(GEAR)).overwrite(uniq),
  trainingDays: z
    .array(z.int().min(1).max(7))
    .overwrite((days) => uniq(days).sort())
    .min(MIN_TRAINING_DAYS),
  arenaVisible: z.boolean(),
  avatarUrl: z.string().max(200).nullable(),
}) satisfies z.ZodType<AccountSettings>;

export const settingsEdit = settings.partial().extend({ updatedAt: omissible(instantField) });
