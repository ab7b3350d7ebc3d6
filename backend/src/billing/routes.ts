import type { List } from '@hoops/core/api/list.ts';
import { PRO_PLAN_IDS, type BillingErrorCode, type ProPlan } from '@hoops/core/billing/billing.ts';
import { z } from 'zod';
import type { Api } from '../http/api.ts';
import { choiceField, idParams, omissible, uuidField } from '../http/fields.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { grantPurchase, hasUsedTrial, readEntitlement } from './entitlement.ts';

const body = z.object({ planId: choiceField(PRO_PLAN_IDS), teamId: omissible(uuidField) });

export function billingRoutes(api: Api, { db, clock, settings }: Services): void {
  api.get(
    '/billing/plans',
    { schema: { summary: 'The Pro plans that the account can take without payment' } },
    async ({ userId }): Promise<List<ProPlan>> => {
      if (!settings.localBilling) return { items: [] };
      const trialUsed = await hasUsedTrial(db, userId);
      return { items: PRO_PLAN_IDS.filter((id) => id !== 'trial' || !trialUsed).map((id) => ({ id, price: null })) };
    },
  );

  api.get('/billing/entitlement', { schema: { summary: "When your Pro ends, and your teams'" } }, ({ userId }) =>
    readEntitlement(db, userId, clock.now()),
  );

  api.put(
    '/billing/purchases/:id',
    { schema: { summary: 'Take Pro without payment, for yourself or a team you coach', params: idParams, body } },
    async (request) => {
      if (!settings.localBilling) {
        throw new Refusal(403, 'billingOff' satisfies BillingErrorCode, 'This server grants no Pro without payment.');
      }
      return db.transaction(async (tx) => {
        const now = clock.now();
        await grantPurchase(tx, request.userId, { ...request.body, id: request.params.id }, now);
        return readEntitlement(tx, request.userId, now);
      });
    },
  );
}
