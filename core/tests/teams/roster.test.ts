import { describe, expect, it } from 'vitest';
import { cleanInviteCode, inviteCodeProblem } from '../../src/teams/invite.ts';
import {
  likelyLinks,
  medianLevel,
  readShirtNumber,
  shirtNumberProblem,
  shortNames,
  wearerOf,
} from '../../src/teams/roster.ts';

describe("a team's level", () => {
  it.each([
    [[], 'beginner'],
    [['elite', 'beginner', 'advanced'], 'advanced'],
    [['elite', 'intermediate'], 'intermediate'],
  ])('of %j is %s', (levels, expected) => {
    expect(medianLevel(levels.map((level) => ({ level })))).toBe(expected);
  });
});

describe('shirt numbers', () => {
  it.each([
    [' #23 ', 23],
    ['07', 7],
    ['0', 0],
    ['00', '00'],
    ['', null],
  ])('reads %j', (typed, expected) => {
    expect(shirtNumberProblem(typed)).toBeUndefined();
    expect(readShirtNumber(typed)).toBe(expected);
  });

  it.each(['100', '-1', '2,3', 'ten'])('refuses %j', (typed) => {
    expect(shirtNumberProblem(typed)).toBe('shirtNumber');
  });
});

describe('short names', () => {
  it('grow until they tell namesakes apart', () => {
    const names = ['Mia Vogel', 'Leon Berg', 'Leon von Kamp', 'Ada Roth', 'Ada Riedel', 'Zoe'];
    const short = shortNames(names.map((name) => ({ id: name, name })));
    expect([...short.values()]).toEqual(['Mia', 'Leon B.', 'Leon K.', 'Ada Roth', 'Ada Riedel', 'Zoe']);
  });
});

describe('invite codes', () => {
  it.each([' k7m2qx ', 'K7M-2QX', 'k7m 2qx', 'Join us: https://example.org/app/join/K7M2QX.'])('reads %j', (typed) => {
    expect(cleanInviteCode(typed)).toBe('K7M2QX');
    expect(inviteCodeProblem(typed)).toBeUndefined();
  });

  it('names what is wrong with one', () => {
    expect([' ', 'K7M2Q', 'K7M2Q0'].map(inviteCodeProblem)).toEqual(['required', 'codeLength', 'codeLetters']);
  });
});

describe('a player who is listed twice', () => {
  const typed = { name: 'Zoë  Martin', userId: null };
  const joined = { name: 'zoe martin', userId: 'a' };

  it('is found whatever the case, accents and spaces', () => {
    expect(likelyLinks([typed, { name: 'Zoe', userId: 'b' }, joined])).toEqual([{ typed, joined }]);
  });

  it('is not guessed among namesakes', () => {
    expect(likelyLinks([typed, joined, { ...joined, userId: 'b' }])).toEqual([]);
    expect(likelyLinks([typed, typed])).toEqual([]);
    expect(likelyLinks([joined, { ...joined, userId: 'b' }])).toEqual([]);
  });
});

it.each([
  ['#7', 7],
  ['00', '00'],
  ['0', undefined],
  ['', undefined],
  ['7a', undefined],
])('the shirt typed as "%s" is already worn as %s', (typed, number) => {
  expect(wearerOf(typed, [{ number: null }, { number: 7 }, { number: '00' }])?.number).toBe(number);
});
