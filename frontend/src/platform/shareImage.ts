import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** Gives the address of a PNG of the view. */
export function captureImage(view: View, name: string): Promise<string> {
  return captureRef(view, { format: 'png', fileName: name });
}

/** The PNG itself, for keeping: the system may clear a captured file at any time. */
export function captureDataUri(view: View): Promise<string> {
  return captureRef(view, { format: 'png', result: 'data-uri' });
}

export function shareImage(uri: string, name: string): Promise<void> {
  return shareAsync(uri, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: name });
}
