import { defineStrings } from './strings';

export const unsavedStrings = defineStrings('unsaved', {
  en: {
    title: 'Unsaved changes',
    intro: 'The server did not accept these. They stay on this phone until you fix or discard them.',
    none: 'Everything is saved.',
    mend: 'Fix',
    discardTitle: 'Discard this change?',
    discardBody: 'The last version that the server accepted, if there is one, takes its place.',
    record: 'Change',
    setting: 'Setting',
  },
  de: {
    title: 'Nicht gespeichert',
    intro: 'Der Server hat das nicht angenommen. Es bleibt auf diesem Gerät, bis du es korrigierst oder verwirfst.',
    none: 'Alles ist gespeichert.',
    mend: 'Korrigieren',
    discardTitle: 'Änderung verwerfen?',
    discardBody: 'Dann gilt wieder der letzte Stand, den der Server angenommen hat, falls es einen gibt.',
    record: 'Änderung',
    setting: 'Einstellung',
  },
});
