import { useWindowDimensions } from 'react-native';

/** On the smallest phones and in large text, a row with a name and a figure drops its icon rather than split a word. */
export function useRoomForIcons(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= 350;
}
