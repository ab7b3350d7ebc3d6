import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { EMPTY_LINEUP, keepToRoster, lineupProblem, movePlayer, undoLineup } from '../../src/lineup/lineup.ts';
import { profileOf } from '../../src/lineup/profile.ts';
import { allAt, anyRoster, entry } from './rosters.ts';

const roster = ['a', 'b', 'c'].map((id) => ({ id }));

describe('moving a player', () => {
  it.each([
    ['from the bench to an open spot', 'c', 4, ['a', 'b', null, null, 'c']],
    ['from the bench to a taken spot', 'c', 0, ['c', 'b', null, null, null]],
    ['to an open spot', 'a', 2, [null, 'b', 'a', null, null]],
    ['to a taken spot', 'a', 1, ['b', 'a', null, null, null]],
    ['to their own spot', 'a', 0, ['a', 'b', null, null, null]],
    ['to the bench', 'b', 'bench', ['a', null, null, null, null]],
  ])('%s', (_, id, to, expected) => {
    expect(movePlayer(['a', 'b', null, null, null], id, to)).toEqual(expected);
  });

  it('never starts anyone twice or off the roster, whatever is dragged, undone or removed', () => {
    const step = fc.record({
      kind: fc.constantFrom('drag', 'drag', 'drag', 'drag', 'undo', 'undo', 'remove'),
      player: fc.nat(),
      to: fc.constantFrom(0, 1, 2, 3, 4, 'bench'),
    });
    fc.assert(
      fc.property(anyRoster(12), fc.array(step, { maxLength: 60, size: 'max' }), (players, steps) => {
        let state = { lineup: EMPTY_LINEUP, past: [] };
        for (const { kind, player, to } of steps) {
          const chosen = players[player % players.length];
          if (kind === 'undo') state = undoLineup(state.lineup, state.past, players) ?? state;
          if (kind === 'drag' && chosen) {
            state = { lineup: movePlayer(state.lineup, chosen.id, to), past: [...state.past, state.lineup] };
          }
          if (kind === 'remove') {
            players = players.filter((other) => other !== chosen);
            state = { ...state, lineup: keepToRoster(state.lineup, players) };
          }
          const starters = state.lineup.filter(Boolean);
          expect(state.lineup).toHaveLength(5);
          expect(new Set(starters).size).toBe(starters.length);
          expect(players.map(({ id }) => id)).toEqual(expect.arrayContaining(starters));
        }
      }),
    );
  });
});

describe('undo', () => {
  it('passes over steps that only moved someone who has left', () => {
    const past = [EMPTY_LINEUP, ['a', null, null, null, null], ['a', 'gone', null, null, null]];
    expect(undoLineup(['a', null, null, null, null], past, roster)).toEqual({ lineup: EMPTY_LINEUP, past: [] });
    expect(undoLineup(EMPTY_LINEUP, [], roster)).toBeNull();
  });
});

describe('lineupProblem', () => {
  it('names what is wrong', () => {
    expect(lineupProblem(['a', null, 'a', null, null], roster)).toBe('startsTwice');
    expect(lineupProblem(['a', 'gone', null, null, null], roster)).toBe('notOnRoster');
    expect(lineupProblem(['a', null, 'c', null, null], roster)).toBeUndefined();
  });
});

describe("the five's profile", () => {
  const players = [
    entry('a', 'PG', { pace: 80, paint: 30 }),
    entry('b', 'SG', { pace: 61, stamina: 50 }),
    entry('unrated', 'C'),
    entry('even', 'PF', allAt(50)),
  ];

  it('averages the starters who have a rating, and leaves the rest blank', () => {
    expect(profileOf(['a', 'b', null, null, 'unrated'], players)).toEqual({
      ratings: { perimeter: null, paint: 30, playmaking: null, pace: 71, agility: null, stamina: 50 },
      strength: 'pace',
      weakness: 'paint',
      starters: 3,
      ratedStarters: 2,
    });
  });

  it('names no strength or weakness while nothing differs', () => {
    for (const lineup of [EMPTY_LINEUP, ['even', null, null, null, null]]) {
      expect(profileOf(lineup, players)).toMatchObject({ strength: null, weakness: null });
    }
  });
});
