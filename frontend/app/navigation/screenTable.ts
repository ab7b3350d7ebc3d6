import type { NativeStackNavigationOptions, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { TabName } from '@/context/spaces';
import type { AppRoutes } from './routes';

/** Params that came from a link are unchecked strings: a screen shows "not found" for an id it does not know. */
export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;

export interface ScreenEntry<Name extends keyof AppRoutes> {
  /** The screen's link, under /app/. */
  path: string;
  screen: ComponentType<ScreenProps<Name>>;
  options?: NativeStackNavigationOptions;
}

/** What one area of the app adds to the navigators. */
export interface Area<Routes> {
  tabs?: Partial<Record<TabName, ComponentType>>;
  screens: { [Name in keyof Routes & keyof AppRoutes]: ScreenEntry<Name> };
}
