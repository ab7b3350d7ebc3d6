import { randomInt } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.ts';
import { openDatabase } from './db/database.ts';
import type { Services } from './services.ts';
import { readSettings, type Environment } from './settings.ts';

export interface RunningServer {
  url: string;
  services: Services;
  close: () => Promise<void>;
}

export async function startServer(env: Environment): Promise<RunningServer> {
  const settings = readSettings(env);
  const { db, events, close: closeDatabase } = await openDatabase(settings);
  const services = { db, events, settings, clock: { now: () => new Date() }, nextSeed: () => randomInt(2 ** 32) };
  try {
    const app = await createApp(services);
    await app.listen({ port: settings.port, host: settings.host });
    // A browser gives the web app its database on localhost, but not on 0.0.0.0.
    const host = ['0.0.0.0', '::', '::1'].includes(settings.host) ? 'localhost' : settings.host;
    return {
      url: `http://${host}:${(app.server.address() as AddressInfo).port}`,
      services,
      async close() {
        await app.close();
        await closeDatabase();
      },
    };
  } catch (error) {
    await closeDatabase();
    throw error;
  }
}
