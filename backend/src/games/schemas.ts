import { STATS, TARGETS, type Stat, type Target } from '@hoops/core/games/game.ts';
import { STAT_MAX, targetMax } from '@hoops/core/games/rules.ts';
import { NAME_MAX } from '@hoops/core/player/credentials.ts';
import { z } from 'zod';
import { dateField, nameField, omissible, uuidField } from '../http/fields.ts';

const statField = z.int().min(0).max(STAT_MAX);
const statFields = Object.fromEntries(STATS.map((stat) => [stat, statField])) as Record<Stat, typeof statField>;

const targetFields = Object.fromEntries(
  TARGETS.map((target) => [target, z.number().min(0).max(targetMax(target)).nullish()]),
) as Record<Target, z.ZodOptional<z.ZodNullable<z.ZodNumber>>>;

export const seasonBody = z.object({
  teamId: omissible(uuidField),
  name: nameField,
  startDate: dateField,
  endDate: omissible(dateField),
  targets: z.object(targetFields).nullish(),
});

export const gameBody = z.object({
  seasonId: uuidField,
  teamId: omissible(uuidField),
  date: dateField,
  opponent: z.string().trim().max(NAME_MAX),
  opponentPts: omissible(statField),
  ...statFields,
});
