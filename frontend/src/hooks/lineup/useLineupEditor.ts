import { movePlayer, sameLineup, undoLineup, type Lineup, type Place } from '@hoops/core/lineup/lineup.ts';
import { afterTap, type Tapped } from '@hoops/core/lineup/taps.ts';
import type { CoachedTeam } from '@hoops/core/teams/team.ts';
import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { haptic } from '@/platform/haptics';
import { useLineup } from './useLineup';

export interface Move {
  /** The lineup before the move. */
  from: Lineup;
  entryId: string;
  to: Place;
}

export interface LineupActions {
  tap: (tapped: Tapped) => void;
  /** Gives the lineup after it. */
  move: (entryId: string, to: Place) => Lineup;
  replace: (lineup: Lineup) => void;
  undo: () => void;
}

export interface LineupEditor {
  lineup: Lineup;
  /** The first of two taps. */
  selected: Tapped | null;
  lastMove: Move | null;
  canUndo: boolean;
  /** The same object for good, so that a change renders only the tokens that it concerns. */
  actions: LineupActions;
}

export function useLineupEditor(team: CoachedTeam): LineupEditor {
  const [lineup, save] = useLineup(team);
  const [past, setPast] = useState<readonly Lineup[]>([]);
  const [chosen, setChosen] = useState<Tapped | null>(null);
  const [lastMove, setLastMove] = useState<Move | null>(null);

  // Another coach may have filled the chosen spot, or removed the chosen player.
  const stillThere = (tapped: Tapped): boolean =>
    'spot' in tapped ? !lineup[tapped.spot] : team.roster.some(({ id }) => id === tapped.entryId);
  const selected = chosen && stillThere(chosen) ? chosen : null;

  function change(next: Lineup, nextPast: readonly Lineup[], made: Move | null = null): void {
    setChosen(null);
    if (sameLineup(next, lineup)) return;
    save(next);
    setPast(nextPast);
    setLastMove(made);
    haptic('drop');
  }

  function move(entryId: string, to: Place): Lineup {
    const next = movePlayer(lineup, entryId, to);
    change(next, [...past, lineup], { from: lineup, entryId, to });
    return next;
  }

  function tap(tapped: Tapped): void {
    const outcome = afterTap(lineup, selected, tapped);
    if ('move' in outcome) return void move(outcome.move, outcome.to);
    setChosen(outcome.select);
    haptic('select');
  }

  const undone = undoLineup(lineup, past, team.roster);
  const current: LineupActions = {
    tap,
    move,
    replace: (next) => change(next, [...past, lineup]),
    undo: () => undone && change(undone.lineup, undone.past),
  };
  const latest = useRef(current);
  useLayoutEffect(() => {
    latest.current = current;
  });
  const actions = useMemo<LineupActions>(
    () => ({
      tap: (tapped) => latest.current.tap(tapped),
      move: (entryId, to) => latest.current.move(entryId, to),
      replace: (next) => latest.current.replace(next),
      undo: () => latest.current.undo(),
    }),
    [],
  );

  const stillStands = lastMove && sameLineup(lineup, movePlayer(lastMove.from, lastMove.entryId, lastMove.to));
  return { lineup, selected, lastMove: stillStands ? lastMove : null, canUndo: undone !== null, actions };
}
