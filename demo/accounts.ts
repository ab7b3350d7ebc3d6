import type { AccountSettings } from '@hoops/core/player/account.ts';
import { createPerson, PASSWORD, type Person } from '../e2e/support/people.ts';

export const SIGN_INS = { player: 'sample_guard@example.com', coach: 'sample_coach@example.com', password: PASSWORD };

/** An account past onboarding, whose email follows from its handle, and that by default from its name. Its calls throw on a failure. */
export function signUp(
  url: string,
  displayName: string,
  settings: Partial<AccountSettings> & { handle?: string },
): Promise<Person> {
  return createPerson(url, { handle: displayName.toLowerCase().replace(' ', '_'), displayName, ...settings });
}
