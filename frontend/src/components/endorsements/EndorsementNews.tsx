import { lazyPart } from '../ui/lazyPart';

/** Train is in the start-up bundle, so the news loads after it. */
export const EndorsementNews = lazyPart(
  async () => (await import('./NewestEndorsement')).NewestEndorsement,
  () => null,
);
