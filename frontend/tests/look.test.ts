import { prefer } from '@/context/preferences';
import { commonStrings } from '@/i18n/common';
import { clockFace, FORMATS } from '@/i18n/format';
import { defineStrings, translate } from '@/i18n/strings';
import { PALETTES } from '@/theme/palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const share = parseInt(hex.slice(at, at + 2), 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

test.each(['light', 'dark'])('all text reaches a contrast of 4.5 in %s', (scheme) => {
  const accents = ['blue', 'green', 'amber', 'red'];
  const pairs = [
    ...['text', 'muted', ...accents.map((accent) => `${accent}Text`)].flatMap((ink) =>
      ['page', 'card', 'fill'].map((ground) => [ink, ground]),
    ),
    ...accents.flatMap((accent) => ['text', 'muted', `${accent}Text`].map((ink) => [ink, `${accent}Tint`])),
    ...['blue', 'blueWell'].flatMap((ground) => [
      ['onBlue', ground],
      ['onBlueMuted', ground],
    ]),
    ['onBright', 'green'],
    ['onBright', 'amber'],
  ];
  const tooFaint = pairs.filter((pair) => {
    const [dark, light] = pair.map((tone) => luminance(PALETTES[scheme][tone])).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});

test('plurals work without Intl.PluralRules, which Hermes lacks', async () => {
  jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('not a constructor');
  });
  await prefer({ language: 'de' });
  expect([1, 2].map((count) => translate(commonStrings, 'refused', { count }))).toEqual([
    '1 Änderung wurde nicht gespeichert',
    '2 Änderungen wurden nicht gespeichert',
  ]);
});

test("a user's text is never read as a placeholder", () => {
  const text = { line: '{{name}} joined {{team}}' };
  const strings = defineStrings('sample', { en: text, de: text });
  const name = '$t(line) {{team}} <b> $& $1';
  expect(translate(strings, 'line', { name, team: 'Sample' })).toBe(`${name} joined Sample`);
});

test('figures follow the language', () => {
  expect([FORMATS.de.number(1240.5), FORMATS.en.number(15, 1), FORMATS.en.number(null)]).toEqual([
    '1240,5',
    '15.0',
    '—',
  ]);
  expect([4, -2, -0.001].map((value) => FORMATS.en.change(value))).toEqual(['+4', '−2', '±0']);
  expect([0.2, 65, 86_399].map(clockFace)).toEqual(['0:01', '1:05', '23:59:59']);
});
