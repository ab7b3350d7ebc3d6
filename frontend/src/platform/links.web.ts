const HOME = '/app/';

export const LINK_PREFIXES: string[] = [];

/** The address bar keeps a link through sign-in. */
export function waitingLink(): string | null {
  return location.pathname.length > HOME.length ? location.href : null;
}

export function forgetLink(): void {
  history.replaceState(null, '', HOME);
}

export function linkTo(path: string): string {
  return `${location.origin}${HOME}${path}`;
}
