import { addEventListener, createURL, getLinkingURL } from 'expo-linking';

export const LINK_PREFIXES = [createURL('/')];

let waiting = getLinkingURL();
// A link may arrive during sign-in or onboarding, before there is a navigator to hear of it.
addEventListener('url', ({ url }) => (waiting = url));

export function waitingLink(): string | null {
  return waiting;
}

export function forgetLink(): void {
  waiting = null;
}

/** A link to one of the app's screens, such as `join/ABC123`. */
export function linkTo(path: string): string {
  return createURL(`app/${path}`);
}
