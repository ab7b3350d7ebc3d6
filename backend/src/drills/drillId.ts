import { DRILLS } from '@hoops/core/catalog/catalog.ts';
import { slugField } from '../http/fields.ts';

const DRILL_IDS = new Set(DRILLS.map(({ id }) => id));

/** The id of a drill that the catalogue has. */
export const drillIdField = slugField.refine((id) => DRILL_IDS.has(id), 'unknownDrill');
