import { DrizzleQueryError } from 'drizzle-orm';

interface DatabaseFailure extends Error {
  /** The SQLSTATE. */
  code?: string;
  constraint?: string;
}

/** The driver's own error. Drizzle's wrapper spells out the query's parameters, which must not reach a log. */
export function databaseFailure(error: unknown): DatabaseFailure | undefined {
  return error instanceof DrizzleQueryError ? error.cause : undefined;
}
