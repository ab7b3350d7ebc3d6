import { defineStrings } from './strings';

// Apart from the court's strings, since mending runs from start-up.
export const mendingStrings = defineStrings('lineupMending', {
  en: { mended: 'A starter has left {{team}}, so that spot is open again.' },
  de: { mended: 'Ein Starter ist nicht mehr bei {{team}}. Die Position ist wieder frei.' },
});
