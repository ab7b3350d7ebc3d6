import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expo } from './expo.ts';

// Bundling for iOS and Android catches imports that only the web accepts. The bundles themselves are not needed.
const folder = mkdtempSync(join(tmpdir(), 'phone-bundles-'));
expo(['export', '--platform', 'ios', '--platform', 'android', '--no-bytecode', '--output-dir', folder], { CI: '1' });
rmSync(folder, { recursive: true });
