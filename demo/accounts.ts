import type { AccountSettings } from '@hoops/core/player/account.ts';
import { signUpAt } from '../backend/tests/support/client.ts';
import { PASSWORD, type Person } from '../e2e/support/people.ts';

export const SIGN_INS = { player: 'sample_guard@example.com', coach: 'sample_coach@example.com', password: PASSWORD };

/** An account past onboarding, whose handle and email follow from its name. Its calls throw on a failure. */
export async function signUp(url: string, displayName: string, settings: Partial<AccountSettings>): Promise<Person> {
  const handle = displayName.toLowerCase().replace(' ', '_');
  const email = `${handle}@example.com`;
  const account = { email, handle, displayName, password: PASSWORD };
  const { id, user, request } = await signUpAt(url, {
    ...account,
    level: 'intermediate',
    focusSkills: ['shooting'],
    ...settings,
  });
  const call: Person['call'] = async (method, path, body) => {
    const answer = await request(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  return { id, email, handle, user, call };
}
