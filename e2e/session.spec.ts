import { MINUTE_MS } from '@hoops/core/dates.ts';
import type { Session } from '@hoops/core/plan/session.ts';
import type { Page } from '@playwright/test';
import { button, expect, goOffline, goOnline, shownText, test as base } from './support/fixtures.ts';
import { signIn, type Person } from './support/people.ts';
import { doubleTap } from './support/touch.ts';
import { finishDrill, resultField, storedResults, trainThrough } from './support/training.ts';

/** A player looking at the briefing of a planned session. */
const test = base.extend<{ training: { page: Page; person: Person; session: Session } }>({
  training: async ({ server, newPerson, newPhone }, use) => {
    const person = await newPerson({ level: 'beginner' });
    const [session] = (await person.call('POST', '/plans')).sessions;
    const page = await newPhone();
    await signIn(page, server.url, person, `session?sessionId=${session.id}`);
    await expect(shownText(page, 'Bring')).toBeVisible();
    await use({ page, person, session });
  },
});

async function secondsShown(page: Page) {
  const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':').map(Number);
  return 60 * minutes + seconds;
}

test('a session done offline shows as pending and then syncs', async ({ training: { page, person, session } }) => {
  await goOffline(page);
  await button(page, 'Start session').tap();
  const results = await trainThrough(page, session);
  await button(page, 'Back to Train').tap();
  await expect(page.getByRole('group', { name: 'Sessions done, 1/4' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Day streak, 1' })).toBeVisible();
  await expect(shownText(page, 'Pending')).toBeVisible();

  await goOnline(page);
  await expect(shownText(page, 'Pending')).toBeHidden();
  expect(await storedResults(person, session.id)).toEqual({ status: 'done', results });
});

test('a double tap takes one step, not two', async ({ training: { page, session } }) => {
  const position = (at: number) => shownText(page, `Drill ${at} of ${session.items.length}`);
  // With the clock stopped, a slow machine cannot stretch the two taps into separate ones.
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  const steps = [
    ['Start session', button(page, 'Start now')],
    ['Start now', button(page, 'Finish drill')],
    ['Skip drill', position(2)],
  ] as const;
  for (const [name, expected] of steps) {
    await doubleTap(page, button(page, name));
    await page.clock.runFor(500);
    await expect(expected).toBeVisible();
  }
});

test('the timer is right after 45 s in the background', async ({ training: { page, session } }) => {
  const workSeconds = 60 * session.items[0].minutes;
  await page.clock.pauseAt(Date.now() + MINUTE_MS);
  await button(page, 'Start session').tap();
  await page.clock.runFor(1);
  await expect(page.getByRole('timer')).toHaveText('10');

  // As in a suspended app, time passes and no timer fires.
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 45_000);
  await page.clock.runFor(300);
  await expect.poll(() => secondsShown(page)).toBe(workSeconds - 35);

  await button(page, 'Pause the timer').tap();
  await page.clock.fastForward(45_000);
  await button(page, 'Resume the timer').tap();
  await page.clock.runFor(2000);
  await expect.poll(() => secondsShown(page)).toBe(workSeconds - 37);
});

test('a killed app resumes at the same drill, with its timer and what was typed', async ({ server, training }) => {
  const { session } = training;
  let { page } = training;
  async function killAndResume() {
    await page.waitForTimeout(1000);
    const context = page.context();
    await page.close();
    await context.clock.setSystemTime(Date.now() + MINUTE_MS);
    page = await context.newPage();
    await page.goto(`${server.url}/app/`);
    await button(page, 'Resume session').tap();
    await expect(shownText(page, `Drill 2 of ${session.items.length}`)).toBeVisible();
  }

  await button(page, 'Start session').tap();
  await expect(shownText(page, 'Set-up')).toBeVisible();
  // A sync pass pulls only once its upload is on disk.
  const stored = page
    .waitForResponse((response) => !!response.request().postData()?.includes('"outcome":"done"'))
    .then(() => page.waitForRequest(/\/sync/));
  await finishDrill(page);
  await stored;
  await button(page, 'Start now').tap();
  const startedAt = Date.now();
  await killAndResume();
  const expected = 60 * session.items[1].minutes - 60 - (Date.now() - startedAt) / 1000;
  expect(Math.abs((await secondsShown(page)) - expected)).toBeLessThan(5);

  await button(page, 'Finish drill').tap();
  await resultField(page).fill('7');
  await killAndResume();
  await expect(resultField(page)).toHaveValue('7');
});

test('a drill on its own refuses impossible results, counts for the streak and can be corrected', async ({
  newPerson,
  phoneOf,
}) => {
  const person = await newPerson();
  const page = await phoneOf(person, 'session?drillId=free-throw-sets-of-ten');
  await button(page, 'Start session').tap();
  await finishDrill(page);
  for (const [typed, message] of [
    ['51', /more shots than you take/],
    ['9,5', /whole number/],
    ['abc', /not a number/],
  ] as const) {
    await resultField(page).fill(typed);
    await button(page, 'Save result').tap();
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await resultField(page).fill(' 13 ');
  await button(page, 'Save result').tap();

  await button(page, /13 of 50/).tap();
  await resultField(page).fill('31');
  await button(page, 'Save result').tap();
  await expect(button(page, /31 of 50/)).toBeVisible();
  await button(page, 'Back to Train').tap();
  await expect(page.getByRole('group', { name: 'Day streak, 1' })).toBeVisible();
  await expect
    .poll(async () => (await person.call('GET', '/sessions')).items)
    .toMatchObject([{ planId: null, items: [{ madeReps: 31 }] }]);
});

test("a timed drill's stopwatch fills in the best run", async ({ newPerson, phoneOf }) => {
  const page = await phoneOf(await newPerson(), 'session?drillId=three-quarter-court-sprints');
  const now = Date.now();
  await page.clock.setFixedTime(now);
  await button(page, 'Start session').tap();
  await button(page, 'Start now').tap();
  for (const seconds of [4.2, 3.9, 4.5]) {
    await page.clock.setFixedTime(now);
    await button(page, 'Time a run').tap();
    await page.clock.setFixedTime(now + 5000 + 1000 * seconds);
    await button(page, 'Stop').tap();
  }
  await button(page, 'Finish drill').tap();
  await expect(resultField(page)).toHaveValue('3.90');
});

test('a tired player gets less to do and ends early', async ({ training: { page, person, session } }) => {
  await page.getByRole('switch', { name: 'Tired today' }).tap();
  await button(page, 'Start session').tap();
  await finishDrill(page);
  await button(page, 'End session').tap();
  await button(page, 'Keep going').tap();
  await button(page, 'End session').tap();
  await button(page.getByRole('dialog'), 'End session').tap();

  await expect(shownText(page, 'Lighter session')).toBeVisible();
  await expect.poll(async () => (await storedResults(person, session.id)).status).toBe('done');
  const [{ items, lighter }] = (await person.call('GET', '/plans/current')).sessions as Session[];
  expect([lighter, items[0].outcome, items[1].outcome]).toEqual([true, 'done', 'skipped']);
  expect(items[1].minutes).toBeLessThan(session.items.find(({ drillId }) => drillId === items[1].drillId)!.minutes);
});
