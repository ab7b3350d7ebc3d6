import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Call it before the first render. Importing this module would not do, since Metro runs one only when it is used. */
export function holdSplash(): void {
  void preventAutoHideAsync();
}

export const hideSplash = hide;
