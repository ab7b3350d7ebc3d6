import { defineStrings } from './strings';

export const settingsStrings = defineStrings('settings', {
  en: {
    title: 'Settings',
    savesItself: 'Changes save automatically',
    open: 'Open settings',
    settingsHint: 'Language, units, level and training days',
    name: 'Name',
    yourGame: 'Your game',
    app: 'App',
    language: 'Language',
    units: 'Units',
    'units.cm': 'Centimetres',
    'units.in': 'Inches',
    appearance: 'Theme',
    'appearance.light': 'Light',
    'appearance.dark': 'Dark',
    'appearance.system': 'Auto',
    coachMode: 'Coach Mode',
    coachModeHint: 'Adds teams, plays and practices, with a switch at the top',
    signOut: 'Sign out',
    signOutTitle: 'Sign out now?',
    signOutUnsent_one:
      '{{count}} change has not synced yet. It stays on this phone and syncs when you sign in here again.',
    signOutUnsent_other:
      '{{count}} changes have not synced yet. They stay on this phone and sync when you sign in here again.',
  },
  de: {
    title: 'Einstellungen',
    savesItself: 'Wird automatisch gespeichert',
    open: 'Einstellungen öffnen',
    settingsHint: 'Sprache, Maßeinheit, Niveau und Trainingstage',
    name: 'Name',
    yourGame: 'Dein Spiel',
    app: 'App',
    language: 'Sprache',
    units: 'Maßeinheit',
    'units.cm': 'Zentimeter',
    'units.in': 'Zoll',
    appearance: 'Design',
    'appearance.light': 'Hell',
    'appearance.dark': 'Dunkel',
    'appearance.system': 'Auto',
    coachMode: 'Coach-Modus',
    coachModeHint: 'Teams, Spielzüge und Teamtraining, mit Umschalter oben',
    signOut: 'Abmelden',
    signOutTitle: 'Jetzt abmelden?',
    signOutUnsent_one:
      '{{count}} Änderung ist noch nicht abgeglichen. Sie bleibt auf diesem Gerät, bis du dich hier wieder anmeldest.',
    signOutUnsent_other:
      '{{count}} Änderungen sind noch nicht abgeglichen. Sie bleiben auf diesem Gerät, bis du dich hier wieder anmeldest.',
  },
});
