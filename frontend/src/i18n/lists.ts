import { defineStrings } from './strings';

export const listStrings = defineStrings('lists', {
  en: { more: 'Show more' },
  de: { more: 'Mehr anzeigen' },
});
