import { useWindowDimensions } from 'react-native';

export const TOUCH = 44;
export const GUTTER = 20;
export const CONTENT_WIDTH = { narrow: 640, wide: 1200 };

export function useIsWide(): boolean {
  return useWindowDimensions().width >= 800;
}

/** Large text on a small phone, where decoration gives way to the words. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 300;
}
