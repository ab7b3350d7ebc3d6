import { DAY_MS } from '../dates.ts';

export const PRO_PLAN_IDS = ['trial', 'monthly', 'yearly'] as const;
export type ProPlanId = (typeof PRO_PLAN_IDS)[number];

export const TRIAL_DAYS = 14;
/** Pro can be bought again only this close to its end, so a second tap or a second coach does not buy it twice. */
export const RENEWAL_DAYS = 14;

export type BillingErrorCode = 'billingOff' | 'trialUsed' | 'alreadyPro' | 'purchaseFailed';

export interface ProPlan {
  id: ProPlanId;
  /** As the store words it, or null where no payment is taken. */
  price: string | null;
}

export interface Entitlement {
  /** When the account's own Pro ends, or null without it. */
  until: string | null;
  /** The same for each coached team that has Pro of its own, by team id. */
  teams: Record<string, string>;
  trialUsed: boolean;
}

export interface PurchaseRequest {
  planId: ProPlanId;
  /** Left out for the account's own Pro. */
  teamId?: string;
}

export type PurchaseResult = { status: 'purchased'; entitlement: Entitlement } | { status: 'cancelled' };

/** All that the app knows of a store. A failure rejects with an error that has a `code`. */
export interface Billing {
  /** What this account can buy. */
  getPlans: () => Promise<ProPlan[]>;
  purchase: (planId: ProPlanId, teamId?: string) => Promise<PurchaseResult>;
  /** Brings earlier purchases to this device. */
  restore: () => Promise<Entitlement>;
  getEntitlement: () => Promise<Entitlement>;
}

/** When the Pro of a team, or without one the account's, ends. Null if it has none at `now`. */
export function proUntil(entitlement: Entitlement, teamId: string | undefined, now: number): string | null {
  const until = teamId ? entitlement.teams[teamId] : entitlement.until;
  return until && Date.parse(until) > now ? until : null;
}

export function canBuy(until: string | null, now: number): boolean {
  return until === null || Date.parse(until) - now <= RENEWAL_DAYS * DAY_MS;
}

/** A month after 31 January is the last day of February. */
function addMonths(instant: number, months: number): number {
  const end = new Date(instant);
  const day = end.getUTCDate();
  end.setUTCMonth(end.getUTCMonth() + months);
  if (end.getUTCDate() !== day) end.setUTCDate(0);
  return end.getTime();
}

/** A plan begins when the Pro that is still running ends, so no day is lost. */
export function endAfterBuying(planId: ProPlanId, until: string | null, now: number): string {
  const start = Math.max(now, until ? Date.parse(until) : now);
  const end = planId === 'trial' ? start + TRIAL_DAYS * DAY_MS : addMonths(start, planId === 'yearly' ? 12 : 1);
  return new Date(end).toISOString();
}
