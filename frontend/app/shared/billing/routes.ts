import type { Area } from '../../navigation/screenTable';

export type BillingRoutes = { Paywall: { teamId?: string } | undefined };

export const billingArea: Area<BillingRoutes> = { screens: {} };
