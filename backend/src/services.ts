import type { Db } from './db/database.ts';
import type { EventBus } from './live/eventBus.ts';
import type { Settings } from './settings.ts';

export interface Clock {
  now: () => Date;
}

/** All that the routes know of the world outside. */
export interface Services {
  db: Db;
  clock: Clock;
  events: EventBus;
  settings: Settings;
  /** For generating a plan or a practice: 32 random bits. */
  nextSeed: () => number;
}
