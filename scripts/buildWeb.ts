import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { expo } from './expo.ts';
import { filesUnder, fingerprint } from './files.ts';

const DIST = 'frontend/dist';
const STAMP = `${DIST}/.sources`;
const SOURCES = [
  'core/src',
  'package-lock.json',
  'scripts',
  ...['app', 'src', 'assets', 'public', 'index.ts', 'app.json', 'babel.config.js', 'metro.config.js'].map(
    (name) => `frontend/${name}`,
  ),
];

/** Metro has the page load what lazy screens share before anything shows. `importLazily` fetches it later instead. */
function deferSharedCode(html: string): string {
  return html.replace(/<script src="([^"]*__common[^"]*)" defer><\/script>/, '<meta name="shared-code" content="$1">');
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

const sources = `${fingerprint(SOURCES)} ${process.env.EXPO_PUBLIC_API_URL ?? ''}`;

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the app…');
  expo(['export', '--platform', 'web'], { CI: '1' });
  const page = `${DIST}/index.html`;
  writeFileSync(page, deferSharedCode(readFileSync(page, 'utf8')));
  await Promise.all(
    filesUnder(DIST)
      .filter((file) => /\.(js|wasm|ttf)$/.test(file))
      .map(compress),
  );
  writeFileSync(STAMP, sources);
}
