import { defineStrings } from './strings';

/** Words for the problem codes of `core/src/input`. */
export const numberStrings = defineStrings('numbers', {
  en: {
    'error.notANumber': 'That is not a number. Type digits.',
    'error.negative': "This can't be below zero.",
    'error.twoSeparators': 'Use only one decimal point or comma.',
    'error.notWhole': 'Use a whole number.',
    'error.wrongUnit': "That unit doesn't fit here. Type just the number.",
    'error.clockFormat': 'Type seconds, like 65.3, or minutes and seconds, like 1:05.3.',
  },
  de: {
    'error.notANumber': 'Das ist keine Zahl. Gib Ziffern ein.',
    'error.negative': 'Der Wert darf nicht unter null liegen.',
    'error.twoSeparators': 'Verwende nur ein Komma oder einen Punkt.',
    'error.notWhole': 'Gib eine ganze Zahl ein.',
    'error.wrongUnit': 'Diese Einheit passt hier nicht. Gib nur die Zahl ein.',
    'error.clockFormat': 'Gib Sekunden ein (65,3) oder Minuten und Sekunden (1:05,3).',
  },
});
