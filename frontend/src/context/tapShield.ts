import { observable } from '@/observable';

/** As long as Android waits for the second tap of a double tap. */
const DOUBLE_TAP_MS = 300;

/** While it is up, `Overlays` covers the screen with a clear view. */
export const tapShield = observable(false);
let timer: ReturnType<typeof setTimeout> | undefined;

/** For a tap that puts another control under the finger: the rest of a double tap then hits nothing. */
export function absorbDoubleTap(): void {
  tapShield.set(true);
  clearTimeout(timer);
  timer = setTimeout(() => tapShield.set(false), DOUBLE_TAP_MS);
}
