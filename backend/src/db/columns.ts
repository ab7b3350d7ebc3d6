import { timestamp } from 'drizzle-orm/pg-core';

/** A moment in time. It has no default: the time comes from the server's clock, which tests can set. */
export function instantColumn(): ReturnType<typeof timestamp<'date'>> {
  return timestamp({ withTimezone: true, precision: 3, mode: 'date' });
}
