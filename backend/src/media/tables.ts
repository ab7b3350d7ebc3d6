import { customType, pgTable, text, unique } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn } from '../me/tables.ts';

const bytea = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** In the database, so that every API process reaches them, a backup has them, and they go with their account. */
export const images = pgTable(
  'images',
  {
    url: text().primaryKey(),
    userId: accountColumn().notNull(),
    contentHash: text().notNull(),
    content: bytea().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique('images_content').on(table.userId, table.contentHash)],
);
