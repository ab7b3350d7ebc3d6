import type { Lineup, Place } from './lineup.ts';

/** A player, on the bench or on a spot, or an open spot. */
export type Tapped = { entryId: string } | { spot: number };

export type TapOutcome = { select: Tapped | null } | { move: string; to: Place };

function spotOf(lineup: Lineup, tapped: Tapped): number {
  return 'spot' in tapped ? tapped.spot : lineup.indexOf(tapped.entryId);
}

/** Two taps do what a drag between them would, in either order. A second tap on the same thing lets go of it. */
export function afterTap(lineup: Lineup, selected: Tapped | null, tapped: Tapped): TapOutcome {
  if (!selected) return { select: tapped };
  const [from, to] = [spotOf(lineup, selected), spotOf(lineup, tapped)];
  if (from >= 0 && from === to) return { select: null };
  if ('entryId' in selected && to >= 0) return { move: selected.entryId, to };
  if ('entryId' in tapped && from >= 0) return { move: tapped.entryId, to: from };
  const again = 'entryId' in selected && 'entryId' in tapped && selected.entryId === tapped.entryId;
  return { select: again ? null : tapped };
}
