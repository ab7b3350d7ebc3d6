import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { expo } from './expo.ts';
import { filesUnder, fingerprint } from './files.ts';
import { subsetIcons } from './subsetIcons.ts';

const DIST = 'frontend/dist';
const ICON_SUBSET = resolve('frontend/generated');
const STAMP = `${DIST}/.sources`;
const SOURCES = [
  'core/src',
  'package-lock.json',
  'scripts',
  ...[
    'app',
    'src',
    'assets',
    'public',
    'web',
    'app.config.js',
    'index.ts',
    'index.web.ts',
    'app.json',
    'babel.config.js',
    'metro.config.js',
  ].map((name) => `frontend/${name}`),
];

/** Metro has the page load what lazy screens share before anything shows. `importLazily` fetches it later instead. */
function deferSharedCode(html: string): string {
  return html.replace(/<script src="([^"]*__common[^"]*)" defer><\/script>/, '<meta name="shared-code" content="$1">');
}

/** It stores every file of the build, so that the app opens offline. */
async function buildServiceWorker(): Promise<void> {
  const files = filesUnder(DIST).map((file) => relative(DIST, file).replaceAll('\\', '/'));
  await build({
    entryPoints: ['frontend/web/serviceWorker.ts'],
    outdir: DIST,
    bundle: true,
    define: { BUILD: JSON.stringify({ id: `build-${fingerprint([DIST])}`, files }) },
  });
}

async function compress(file: string): Promise<void> {
  const content = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
  writeFileSync(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

const publicSettings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
const sources = `${fingerprint(SOURCES)} ${publicSettings.join(' ')}`;

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== sources) {
  console.log('Building the app…');
  await subsetIcons(ICON_SUBSET);
  expo(['export', '--platform', 'web'], { CI: '1', WEB_BASE_URL: '/app', ICON_SUBSET });
  const page = `${DIST}/index.html`;
  writeFileSync(page, deferSharedCode(readFileSync(page, 'utf8')));
  await buildServiceWorker();
  await Promise.all(
    filesUnder(DIST)
      .filter((file) => /\.(js|wasm|ttf)$/.test(file))
      .map(compress),
  );
  writeFileSync(STAMP, sources);
}
