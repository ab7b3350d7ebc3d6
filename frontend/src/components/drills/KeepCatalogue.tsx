import { useDrillSummaries } from '@/hooks/drills/useDrillSummaries';

/** Fetches the catalogue before any screen needs it, so that the library opens offline. */
export function KeepCatalogue(): null {
  useDrillSummaries();
  return null;
}
