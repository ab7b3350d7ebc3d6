import { randomUUID } from 'node:crypto';
import type { Player } from '../support/client.ts';

export const buy = (buyer: Player, planId: string, teamId?: string, id: string = randomUUID()) =>
  buyer.put(`/billing/purchases/${id}`, { planId, teamId });

/** The status of a success, or the code of a refusal. */
export const outcome = ({ status, body }) => body.error?.code ?? status;
