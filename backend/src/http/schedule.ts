import { databaseFailure } from '../db/failures.ts';
import type { Api } from './api.ts';

/** Runs a job now and then while the server is up. Every API process runs it, so it must be safe to overlap. */
export function schedule(api: Api, everyMs: number, job: () => Promise<unknown>): void {
  let running: Promise<unknown> | undefined;
  const timer = setInterval(() => {
    running ??= job()
      .catch((error: unknown) => api.log.error(databaseFailure(error) ?? error))
      .finally(() => (running = undefined));
  }, everyMs).unref();
  api.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}
