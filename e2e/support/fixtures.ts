import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { startStandIn, type StandIn } from '../../backend/tests/support/standIn.ts';
import { PHONE } from './browser.ts';
import { createPerson, signIn, type Person } from './people.ts';

export { expect };

/** The browser logs each refused or dropped request, which tests cause on purpose. */
const NETWORK_NOISE =
  /Failed to load resource|WebSocket (connection|is closed)|error occurred when fetching the script/;

interface Fixtures {
  /** The stand-in, emptied for this test. */
  server: StandIn;
  newPerson: (settings?: Record<string, unknown>) => Promise<Person>;
  /** A browser of its own, with empty storage. The test fails if its console has an error or it calls another host. */
  newPhone: (options?: BrowserContextOptions) => Promise<Page>;
  /** A new phone, signed in and showing `path`. */
  phoneOf: (person: Person, path?: string, options?: BrowserContextOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures, { standIn: StandIn }>({
  standIn: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const standIn = await startStandIn();
      await use(standIn);
      await standIn.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  server: async ({ standIn }, use) => {
    await standIn.reset();
    await use(standIn);
  },
  newPerson: ({ server }, use) => use((settings) => createPerson(server.url, settings)),
  newPhone: async ({ browser }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async (options) => {
      const context = await browser.newContext({ ...PHONE, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on(
        'console',
        (line) => line.type() === 'error' && !NETWORK_NOISE.test(line.text()) && faults.push(line.text()),
      );
      context.on(
        'request',
        (request) => /^https?:\/\/(?!127\.0\.0\.1:)/.test(request.url()) && faults.push(request.url()),
      );
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
  phoneOf: ({ server, newPhone }, use) =>
    use(async (person, path, options) => {
      const page = await newPhone(options);
      await signIn(page, server.url, person, path);
      return page;
    }),
});

/** Role queries skip screens that are covered. Text queries do not, so this one filters them out. */
export function shownText(page: Page, text: string | RegExp) {
  const uncovered = page.locator('xpath=//*[not(ancestor-or-self::*[@aria-hidden="true"])]');
  return page
    .getByText(text, { exact: typeof text === 'string' })
    .and(uncovered)
    .filter({ visible: true });
}

export const button = (page: Page | Locator, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true });

/** Airplane mode, once the app has loaded the screens that it fetches in idle time. */
export async function goOffline(page: Page) {
  await page.waitForFunction(() => performance.getEntriesByName('parts-preloaded').length > 0, null, {
    timeout: 60_000,
  });
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);
}

export const goOnline = (page: Page) => page.context().setOffline(false);
