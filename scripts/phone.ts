import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { expo } from './expo.ts';

const address = Object.values(networkInterfaces())
  .flat()
  .find((found) => found?.family === 'IPv4' && !found.internal)?.address;
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? (address && `http://${address}:${process.env.PORT ?? 3000}`);
if (!apiUrl)
  throw new Error('This computer is on no network that a phone could join. Connect it, or set EXPO_PUBLIC_API_URL.');

console.log(`The phone will call the API at ${apiUrl}. Anyone on this network can reach it.`);
const env = { HOST: '0.0.0.0', ...process.env };
const api = spawn(process.execPath, ['backend/dist/main.mjs'], { env, stdio: ['ignore', 'inherit', 'inherit'] });
try {
  expo(['start', '--lan'], { EXPO_PUBLIC_API_URL: apiUrl });
} finally {
  api.kill();
}
