import { lazyPart } from '@/components/ui/lazyPart';
import type { Area } from '../../navigation/screenTable';

export type AccountRoutes = { Settings: undefined; Unsaved: undefined };

export const accountArea: Area<AccountRoutes> = {
  tabs: {
    Profile: lazyPart(async () => (await import('./ProfileScreen')).ProfileScreen),
    CoachProfile: lazyPart(async () => (await import('./CoachProfileScreen')).CoachProfileScreen),
  },
  screens: {
    Settings: { path: 'settings', screen: lazyPart(async () => (await import('./SettingsScreen')).SettingsScreen) },
    Unsaved: { path: 'unsaved', screen: lazyPart(async () => (await import('./UnsavedScreen')).UnsavedScreen) },
  },
};
