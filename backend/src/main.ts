import { startServer } from './server.ts';

try {
  const server = await startServer(process.env);
  console.log(`Basketball Training Coach is running at ${server.url}`);
  let closing: Promise<void> | undefined;
  // Ctrl-C under npm arrives twice: from the terminal, and passed on.
  const stop = (): void => void (closing ??= server.close().then(() => process.exit(0)));
  process.on('SIGINT', stop).on('SIGTERM', stop);
} catch (error) {
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(`The server could not start: ${message || code}`);
  if (code === 'EADDRINUSE') console.error('Set PORT to a free port.');
  process.exit(1);
}
