import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import { loadAsync } from 'expo-font';
import { Glyph } from './Glyph';

export type FontWeight = '400' | '600' | '700' | '800' | '900';

export interface Font {
  fontFamily: string;
  fontWeight?: FontWeight;
}

/** Each weight is a family of its own: Android would thicken the file again if given a weight too. */
export function inter(weight: FontWeight): Font {
  return { fontFamily: `Inter${weight}` };
}

export function loadFonts(): Promise<void> {
  return loadAsync({
    // Otherwise the first screen shows without its icons.
    ...Glyph.font,
    Inter400: Inter_400Regular,
    Inter600: Inter_600SemiBold,
    Inter700: Inter_700Bold,
    Inter800: Inter_800ExtraBold,
    Inter900: Inter_900Black,
  });
}
