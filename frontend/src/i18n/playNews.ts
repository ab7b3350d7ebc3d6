import { defineStrings } from './strings';

/** Apart from the other play strings, since Train loads these at start-up. */
export const playNewsStrings = defineStrings('playNews', {
  en: {
    title: 'New play: {{name}}',
    from: 'From {{team}}',
    andMore: 'From {{team}} · {{count}} more',
  },
  de: {
    title: 'Neuer Spielzug: {{name}}',
    from: 'Von {{team}}',
    andMore: 'Von {{team}} · danach noch {{count}}',
  },
});
