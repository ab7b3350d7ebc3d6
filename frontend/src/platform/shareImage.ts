import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { writePicture } from './files';

/** A PNG of the view. Not as a file of view-shot's: iOS ignores its name, and Android refuses one under three letters. */
export function captureImage(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'data-uri' });
}

export async function shareImage(dataUri: string, name: string): Promise<void> {
  const { uri, type } = writePicture(dataUri, `${name}.png`);
  await shareAsync(uri, { mimeType: type, UTI: 'public.png', dialogTitle: name });
}
