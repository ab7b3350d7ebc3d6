import { byIdentity } from '@hoops/core/byIdentity.ts';
import type { Db } from './database.ts';

/**
 * Builds a query once for each database or transaction. Building and planning a small read cost more than running
 * it, so use this, with `sql.placeholder` and `.prepare('a unique name')`, for those that most requests make.
 */
export function prepared<Query>(build: (db: Db) => Query): (db: Db) => Query {
  return byIdentity(build);
}
