import { LANGUAGES, type Language } from '@hoops/core/player/terms.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { observable } from '@/observable';
import { phoneLanguages } from '@/platform/locale';

const KEY = 'preferences';

export const APPEARANCES = ['light', 'dark', 'system'] as const;

/** What the phone needs before anyone is signed in. */
export interface Preferences {
  appearance: (typeof APPEARANCES)[number];
  language: Language;
}

export const preferences = observable<Preferences>({
  appearance: 'system',
  language: phoneLanguages().flatMap((code) => LANGUAGES.filter((known) => known === code))[0] ?? 'en',
});

export async function restorePreferences(): Promise<void> {
  const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}') as Partial<Preferences>;
  preferences.set({ ...preferences.get(), ...stored });
}

export function prefer(change: Partial<Preferences>): Promise<void> {
  preferences.set({ ...preferences.get(), ...change });
  return AsyncStorage.setItem(KEY, JSON.stringify(preferences.get()));
}
