import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { signUpAt } from '../../backend/tests/support/client.ts';

export const PASSWORD = 'sample-password';

/** A sample account made through the API, past onboarding. `settings` go to the sign-up and to `PATCH /me`. */
export async function createPerson(url: string, settings: Record<string, unknown> = {}) {
  const { handle = `sample_${randomUUID().slice(0, 8)}` } = settings as { handle?: string };
  const email = `${handle}@example.com`;
  const { id, user, request } = await signUpAt(url, {
    email,
    handle,
    password: PASSWORD,
    position: 'PG',
    level: 'intermediate',
    focusSkills: ['shooting'],
    timeZone: 'Europe/Berlin',
    ...settings,
  });

  /** Gives the answer's body and throws on a failure. */
  async function call(method: string, path: string, body?: unknown) {
    const answer = await request(method, path, body);
    if (answer.status >= 300) throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body || undefined;
  }

  return { id, email, handle, user, call };
}

export type Person = Awaited<ReturnType<typeof createPerson>>;

/** Signs in on the sign-in screen, which then goes on to `path`. */
export async function signIn(page: Page, url: string, { email }: { email: string }, path = '') {
  await page.goto(`${url}/app/${path}`);
  await page.getByRole('textbox', { name: /^E-?mail$/i }).fill(email);
  const password = page.getByLabel(/^Passwor[dt]$/);
  await password.fill(PASSWORD);
  await password.press('Enter');
  await password.waitFor({ state: 'detached' });
}
