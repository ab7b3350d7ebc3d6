import type { Feel } from './haptics';

const PULSE_MS: Record<Feel, number[]> = {
  select: [5],
  lift: [10],
  drop: [20],
  success: [20, 60, 40],
  warning: [60, 60, 60],
};

export function haptic(feel: Feel): void {
  // Safari cannot vibrate, and Chromium logs an error if asked before the first tap.
  if (navigator.userActivation?.hasBeenActive) navigator.vibrate?.(PULSE_MS[feel]);
}
