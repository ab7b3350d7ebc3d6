import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';

export const LINK_PREFIXES = [createURL('/')];

/**
 * The latest link, which may have come during sign-in, before there was a navigator. Read each time: Android can
 * reopen a closed app with a new link and the old JavaScript.
 */
export function waitingLink(): string | null {
  return getLinkingURL();
}

export function forgetLink(): void {
  clearInitialURL();
}

/** A link to one of the app's screens, such as `join/ABC123`. */
export function linkTo(path: string): string {
  return createURL(`app/${path}`);
}
