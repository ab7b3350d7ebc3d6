const FIRST_MS = 1000;
const LONGEST_MS = 30_000;

/** Jittered, so that phones do not all return in the second a server restarts. */
export function backoffMs(failures: number): number {
  return Math.min(LONGEST_MS, FIRST_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}
