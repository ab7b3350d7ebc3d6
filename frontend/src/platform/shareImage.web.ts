import type { View } from 'react-native';
import { download } from './files.web';

const SHARP_SCALE = 3;

export async function captureImage(view: View): Promise<string> {
  // view-shot's own web capture is this call, at the screen's scale and on a white ground.
  const { default: html2canvas } = await import('html2canvas');
  const options = { scale: SHARP_SCALE, backgroundColor: null, useCORS: true, logging: false };
  return (await html2canvas(view as unknown as HTMLElement, options)).toDataURL('image/png');
}

/** In a browser, sharing is a download. */
export async function shareImage(uri: string, name: string): Promise<void> {
  download(uri, `${name}.png`);
}
