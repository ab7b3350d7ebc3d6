/** Gives numbers in [0, 1). */
export type Random = () => number;

/** A linear congruential sequence with its output scrambled, so that neighbouring seeds look unrelated. */
export function seededRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    let mixed = Math.imul(state ^ (state >>> 16), 0x85ebca6b);
    mixed = Math.imul(mixed ^ (mixed >>> 13), 0xc2b2ae35);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function pickWeighted<T>(options: readonly T[], weightOf: (option: T) => number, random: Random): T | undefined {
  let left = random() * options.reduce((total, option) => total + weightOf(option), 0);
  return options.find((option) => (left -= weightOf(option)) < 0) ?? options.at(-1);
}
