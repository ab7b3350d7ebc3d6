import { readdirSync, readFileSync } from 'node:fs';
import { DRILLS } from '@hoops/core/catalog/catalog.ts';
import type { Page } from '@playwright/test';
import { seedDemo } from '../demo/seed.ts';
import { expect, test } from './support/fixtures.ts';
import { allowFontScale, setFontScale } from './support/fontScale.ts';
import { axeFaults, labelFaults, layoutFaults } from './support/inspect.ts';
import { signIn } from './support/people.ts';
import { screensOf } from './support/screens.ts';
import { tourFirstSteps, tourScreens } from './support/tours.ts';

/** What the demo's people typed themselves. */
const OWN_WORDS = /Sample|pick-and-roll/;
const LARGE_TEXT = 1.3;
/** "Donnerstag, 25. September" is as long as a German date gets. */
const TODAY = '2031-09-25T10:00:00Z';

const [LONGEST_NAMED] = DRILLS.filter(({ measure, phase }) => measure === 'makes' && phase !== 'warmUp').sort(
  (a, b) => b.names.de.length - a.names.de.length,
);

/** Until nothing spins, and neither the text nor a sheet has moved for a moment. A running clock is given a second. */
async function settle(page: Page) {
  await expect(page.getByRole('progressbar', { name: /^(Loading|Lädt)$/ })).toHaveCount(0);
  await page.evaluate(async () => {
    await document.fonts.ready;
    const state = () =>
      document.body.textContent.length + JSON.stringify(document.querySelector('[aria-modal] h1')?.getClientRects());
    for (let before, tries = 0; before !== state() && tries < 15; tries++) {
      before = state();
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 60));
    }
  });
}

const PASSES = [
  {
    title: 'axe finds no serious fault in light or dark',
    language: 'en',
    phone: {},
    async inspect(page: Page) {
      const faults = [...(await labelFaults(page)), ...(await axeFaults(page))];
      await page.emulateMedia({ colorScheme: 'dark' });
      await settle(page);
      const inDark = await axeFaults(page, 'color-contrast');
      await page.emulateMedia({ colorScheme: 'light' });
      return [...faults, ...inDark.map((fault) => `dark, ${fault}`)];
    },
  },
  {
    title: 'nothing is clipped in German at 320 wide, or with large text',
    language: 'de',
    phone: { locale: 'de-DE', viewport: { width: 320, height: 568 } },
    async inspect(page: Page) {
      const faults = [...(await labelFaults(page)), ...(await layoutFaults(page, OWN_WORDS))];
      await setFontScale(page, LARGE_TEXT);
      await settle(page);
      const whenLarge = await layoutFaults(page, OWN_WORDS);
      await setFontScale(page, 1);
      return [...faults, ...whenLarge.map((fault) => `large, ${fault}`)];
    },
  },
] as const;

for (const { title, language, phone, inspect } of PASSES) {
  for (const who of ['player', 'coach', 'newcomer'] as const) {
    test(`${who}: ${title}`, async ({ server, newPhone }) => {
      test.slow();
      server.clock.set(TODAY);
      const page = await newPhone({ ...phone, reducedMotion: 'reduce', serviceWorkers: 'block' });
      await allowFontScale(page);

      // The fixture fails on errors. Warnings and the browser's hints count here too.
      const faults: string[] = [];
      page.on('console', (line) => {
        if (line.type() !== 'error' && !line.text().includes('blocked by Playwright')) faults.push(line.text());
      });

      async function look(name: string) {
        await settle(page);
        // A part that was still fading or sliding in is no fault, so only what a second look finds counts.
        if ((await inspect(page)).length === 0) return;
        await settle(page);
        faults.push(...(await inspect(page)).map((fault) => `${name}: ${fault}`));
      }

      const tour = { page, language, look };
      if (who === 'newcomer') await tourFirstSteps(tour, server.url, LONGEST_NAMED!.id);
      else {
        const demo = await seedDemo(server);
        await demo[who].call('PATCH', '/me', { locale: language });
        await signIn(page, server.url, demo[who]);
        await tourScreens(tour, demo, who);
      }
      expect(faults).toEqual([]);
    });
  }
}

test('the table of screens lists every route', async ({ server }) => {
  const folder = new URL('../frontend/app/', import.meta.url);
  const entry = /(\w+): (?:\{\s*path:|lazyPart|\w+Screen\b)/g;
  const routes = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [...readFileSync(new URL(file, folder), 'utf8').matchAll(entry)])
    .map(([, name]) => name)
    .filter((name) => name !== 'screen');
  const listed = (await screensOf(await seedDemo(server))).map(({ route }) => route);
  expect(listed.sort()).toEqual(routes.sort());
});
