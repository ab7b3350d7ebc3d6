import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { filesUnder } from './files.ts';

const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';
const require = createRequire(import.meta.url);

/** Writes Ionicons' font and name table with only the icons that the app spells out, a tenth of the whole. */
export async function subsetIcons(folder: string): Promise<void> {
  const source = ['frontend/app', 'frontend/src'].flatMap(filesUnder).map((file) => readFileSync(file, 'utf8'));
  const quoted = new Set(source.join('').match(/(?<=['"])[a-z-]+(?=['"])/g));
  const all = require(`${IONICONS}/glyphmaps/Ionicons.json`) as Record<string, number>;
  const used = Object.entries(all).filter(([name]) => quoted.has(name));
  const font = readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`));

  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/Ionicons.json`, JSON.stringify(Object.fromEntries(used)));
  writeFileSync(
    `${folder}/Ionicons.ttf`,
    await subsetFont(font, String.fromCodePoint(...used.map(([, code]) => code))),
  );
}
