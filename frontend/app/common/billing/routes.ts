import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type BillingRoutes = { Paywall: { teamId?: string } | undefined };

export const billingArea: Area<BillingRoutes> = {
  screens: { Paywall: { path: 'pro', screen: lazyPart(async () => (await import('./PaywallScreen')).PaywallScreen) } },
};
