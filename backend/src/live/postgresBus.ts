import type { LiveEvent } from '@hoops/core/api/events.ts';
import { SECOND_MS } from '@hoops/core/dates.ts';
import chunk from 'lodash/chunk.js';
import pg from 'pg';
import { createLocalBus, type EventBus } from './eventBus.ts';

const CHANNEL = 'live_events';
/** A notification holds 8,000 bytes at most. */
const USERS_PER_NOTIFICATION = 150;

/** Carries events between all the API processes on one database. */
export async function openPostgresBus(
  connectionString: string,
  pool: pg.Pool,
): Promise<EventBus & { close: () => Promise<void> }> {
  const local = createLocalBus();
  let listener: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  async function listen(): Promise<void> {
    listener = new pg.Client({
      connectionString,
      connectionTimeoutMillis: 10 * SECOND_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: 30 * SECOND_MS,
    });
    // Every error is followed by `end`, which is where the next try starts.
    listener.on('error', () => {});
    listener.once('end', () => {
      if (!closed) retry = setTimeout(listenAgain, SECOND_MS).unref();
    });
    listener.on('notification', ({ payload }) => {
      const { userIds, event } = JSON.parse(payload!) as { userIds: string[]; event: LiveEvent };
      void local.publish(userIds, event);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  function listenAgain(): void {
    listen().then(local.announceGap, () => listener.end());
  }

  await listen();
  return {
    subscribe: local.subscribe,
    async publish(everyone, event) {
      try {
        for (const userIds of chunk([...new Set(everyone)], USERS_PER_NOTIFICATION)) {
          await pool.query('select pg_notify($1, $2)', [CHANNEL, JSON.stringify({ userIds, event })]);
        }
      } catch (error) {
        // The change itself is committed, and the app finds it when it next fetches.
        console.error(`Could not publish ${event.type}:`, error);
      }
    },
    async close() {
      closed = true;
      clearTimeout(retry);
      await listener.end();
    },
  };
}
