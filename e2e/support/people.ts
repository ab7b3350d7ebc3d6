import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';

export const PASSWORD = 'sample-password';

/** A sample account made through the API, past onboarding. `settings` go to `PATCH /me`. */
export async function createPerson(url: string, settings: Record<string, unknown> = {}) {
  const handle = `sample_${randomUUID().slice(0, 8)}`;
  const email = `${handle}@example.com`;
  let token = '';

  async function send(method: string, path: string, body?: unknown) {
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body !== undefined && { 'content-type': 'application/json' }),
    };
    return fetch(`${url}${path}`, { method, headers, body: JSON.stringify(body) });
  }

  /** Gives the answer's body and throws on a failure. It signs in again once the clock has passed its token. */
  async function call(method: string, path: string, body?: unknown) {
    let response = await send(method, path, body);
    if (response.status === 401) {
      token = (await (await send('POST', '/auth/login', { email, password: PASSWORD })).json()).accessToken;
      response = await send(method, path, body);
    }
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  const account = { email, password: PASSWORD, displayName: 'Sample Player', handle, under16: false };
  token = (await call('POST', '/auth/signup', account)).accessToken;
  const profile = { position: 'PG', level: 'intermediate', focusSkills: ['shooting'], timeZone: 'Europe/Berlin' };
  const user = await call('PATCH', '/me', { ...profile, ...settings });
  return { id: user.id as string, email, handle, user, call };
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
