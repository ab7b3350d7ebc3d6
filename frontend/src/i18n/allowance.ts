import { defineStrings } from './strings';

export const allowanceStrings = defineStrings('allowance', {
  en: {
    left_one: '{{count}} generation left this week',
    left_other: '{{count}} generations left this week',
    wait: 'Next in {{time}}',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    upgrade: 'Wait less with Pro',
  },
  de: {
    left_one: 'Diese Woche noch {{count}}-mal erstellen',
    left_other: 'Diese Woche noch {{count}}-mal erstellen',
    wait: 'Wieder in {{time}}',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tagen',
    upgrade: 'Mit Pro kürzer warten',
  },
});
