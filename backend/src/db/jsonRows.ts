import { sql, type Column, type SQL } from 'drizzle-orm';

/**
 * Gathers a subquery's rows into one JSON array, so that a parent and its children take one round trip. Times arrive
 * as text in the database's own spelling.
 */
export function jsonRows<Row>(fields: Record<keyof Row, Column>, ...orderBy: Column[]): SQL<Row[]> {
  const pairs = Object.entries<Column>(fields).map(([name, column]) => sql`${sql.raw(`'${name}'`)}, ${column}`);
  const order = orderBy.length > 0 ? sql`order by ${sql.join(orderBy, sql`, `)}` : undefined;
  return sql`coalesce(json_agg(json_build_object(${sql.join(pairs, sql`, `)}) ${order}), '[]')`;
}
