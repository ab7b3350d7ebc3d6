import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES, type Palette } from './palette';

export const PaletteContext = createContext(PALETTES.light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

/** Turns a style sheet that needs colours into a hook. Each scheme's sheet is made once. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Palette) => Sheet,
): () => Sheet {
  const sheets: Partial<Record<Palette['scheme'], Sheet>> = {};
  const sheetFor = (colors: Palette): Sheet => (sheets[colors.scheme] ??= StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}
