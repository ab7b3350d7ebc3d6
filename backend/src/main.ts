import { runCommand } from './cli/commands.ts';
import { databaseFailure } from './db/failures.ts';
import { startServer } from './server.ts';

async function serve(): Promise<string> {
  const server = await startServer(process.env);
  let closing: Promise<void> | undefined;
  // Ctrl-C under npm arrives twice: from the terminal, and passed on.
  const stop = (): void => void (closing ??= server.close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);
  return `Basketball Training Coach is running at ${server.url}`;
}

const args = process.argv.slice(2);
try {
  console.log(await (args.length > 0 ? runCommand(args, process.env) : serve()));
} catch (error) {
  const { code, message } = databaseFailure(error) ?? (error as NodeJS.ErrnoException);
  console.error(args.length > 0 ? message || code : `The server could not start: ${message || code}`);
  if (code === 'EADDRINUSE') console.error('Set PORT to a free port.');
  process.exit(1);
}
