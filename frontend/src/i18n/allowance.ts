import { defineStrings } from './strings';

export const allowanceStrings = defineStrings('allowance', {
  en: {
    left_one: '{{count}} generation left this week',
    left_other: '{{count}} generations left this week',
    wait: 'Next in {{time}}',
    days: '{{days}} days {{hours}} h',
    upgrade: 'Wait less with Pro',
  },
  de: {
    left_one: 'Diese Woche noch {{count}}-mal erstellen',
    left_other: 'Diese Woche noch {{count}}-mal erstellen',
    wait: 'Wieder in {{time}}',
    days: '{{days}} Tagen {{hours}} Std.',
    upgrade: 'Mit Pro kürzer warten',
  },
});
