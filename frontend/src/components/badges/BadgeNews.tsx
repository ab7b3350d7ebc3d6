import { lazyPart } from '../ui/lazyPart';

/** Mounted at the root. The badge rules and names stay out of the start-up bundle. */
export const BadgeNews = lazyPart(
  async () => (await import('./BadgeAnnouncer')).BadgeAnnouncer,
  () => null,
);
