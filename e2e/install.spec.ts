import { expect, goOffline, tab, test } from './support/fixtures.ts';

test('after one visit the app opens offline, on any screen, and can be added to a home screen', async ({
  server,
  newPerson,
  phoneOf,
}) => {
  const page = await phoneOf(await newPerson());
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

  await goOffline(page);
  await devTools.send('Network.clearBrowserCache');
  await page.goto(`${server.url}/app/settings`);
  await page.getByRole('button', { name: 'Back' }).tap();
  await expect(tab(page, 'Profile')).toBeVisible();
});

test('the drill library opens offline without having been opened before', async ({ server, newPerson, phoneOf }) => {
  const page = await phoneOf(await newPerson());
  await expect
    .poll(() => page.evaluate(async () => !!(await caches.match(`/reads/${encodeURIComponent('read-["/drills"]')}`))))
    .toBe(true);
  await goOffline(page);
  await page.goto(`${server.url}/app/drills`);
  await page.getByRole('button', { name: /^One-hand form shooting/ }).tap();
  await expect(page.getByRole('button', { name: 'How to read' })).toBeVisible();
});
