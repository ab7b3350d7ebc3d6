import { fileURLToPath } from 'node:url';
import { SIGN_INS } from './accounts.ts';
import { prepareDemoFolder } from './folder.ts';

const folder = fileURLToPath(new URL('../data-demo', import.meta.url));

// Whatever the environment names, sample accounts with a known password must never reach real data.
process.env.DATA_DIR = folder;
delete process.env.DATABASE_URL;

await prepareDemoFolder(folder);
await import('../backend/src/main.ts');

console.log(`
Sign in with the password ${SIGN_INS.password}
  as a player: ${SIGN_INS.player}
  as a coach:  ${SIGN_INS.coach}
Everyone here is a sample. Delete the folder data-demo to begin again.`);
