import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';

const CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo command line in frontend/, without its calls home. */
export function expo(args: string[], env: NodeJS.ProcessEnv = {}, output: 'inherit' | 'ignore' = 'inherit'): void {
  execFileSync(process.execPath, [CLI, ...args], {
    cwd: 'frontend',
    stdio: ['inherit', output, 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}
