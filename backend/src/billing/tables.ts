import type { ProPlanId } from '@hoops/core/billing/billing.ts';
import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../db/columns.ts';
import { accountColumn } from '../me/tables.ts';

export const purchases = pgTable(
  'purchases',
  {
    userId: accountColumn().notNull(),
    /** Made by the phone, so that a retry is known. */
    id: uuid().notNull(),
    planId: text().$type<ProPlanId>().notNull(),
    /** No foreign key: the row outlives its team, or deleting the team would give the trial back. */
    teamId: uuid(),
    purchasedAt: instantColumn().notNull(),
    endsAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
