import { randomUUID } from 'node:crypto';
import { framesOfTemplate } from '@hoops/core/board/templates/template.ts';
import { TEMPLATES } from '@hoops/core/board/templates/templates.ts';
import { DAY_MS, HOUR_MS } from '@hoops/core/dates.ts';
import type { Page } from '@playwright/test';
import { saveAs, stroke } from './support/board.ts';
import { button, expect, goOffline, shownText, tab, test } from './support/fixtures.ts';
import { createTeam } from './support/teams.ts';

const WEDNESDAY = '2027-03-10T12:00:00Z';

const radio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name });

async function buy(page: Page, label: string, answer = 'Confirm') {
  await button(page, label).tap();
  await button(page.getByRole('dialog'), answer).tap();
}

test('the trial lifts the wait for a plan at once, ends, and is not offered again', async ({
  server,
  newPerson,
  phoneOf,
}) => {
  server.clock.set(WEDNESDAY);
  const player = await newPerson();
  await player.call('POST', '/plans');
  server.clock.advance(2 * HOUR_MS);
  const page = await phoneOf(player);
  await button(page, 'Wait less with Pro').tap();
  await expect(shownText(page, /^No payment is taken/)).toBeVisible();
  await expect(page.getByRole('listitem', { name: 'Plans a week: 2 with Free, 10 with Pro' })).toBeVisible();

  await buy(page, 'Start the trial', 'Cancel');
  expect(await player.call('GET', '/billing/entitlement')).toEqual({ until: null, teams: {}, trialUsed: false });
  await buy(page, 'Start the trial');
  await expect(shownText(page, '9 generations left this week')).toBeVisible();
  await expect(button(page, /^Next in/)).toHaveCount(0);
  await tab(page, 'Profile').tap();
  await expect(button(page, 'Pro, Active until Mar 24, 2027')).toBeVisible();

  server.clock.advance(14 * DAY_MS);
  await page.reload();
  await button(page, /^Pro, More plans/).tap();
  await expect(page.getByRole('radio')).toHaveText([/Monthly/, /Yearly/]);
});

test('Pro for the team lifts the wait for a practice', async ({ server, phoneOf }) => {
  server.clock.set(WEDNESDAY);
  const { coach, path } = await createTeam(server.url);
  await coach.call('POST', `${path}/practices`, { durationMin: 60, focus: 'paint' });
  server.clock.advance(2 * HOUR_MS);
  const page = await phoneOf(coach, 'coach/practice');
  await button(page, 'Wait less with Pro').tap();
  await expect(radio(page, 'Sample Hawks')).toBeChecked();
  await radio(page, /^Yearly/).tap();
  await buy(page, 'Get Pro for a year');
  await expect(button(page, 'Generate practice')).toBeEnabled();
  expect((await coach.call('GET', '/me')).isPro).toBe(false);
});

test('the sixth play is still on the board after the purchase, and saves', async ({ server, phoneOf }) => {
  const { coach, path } = await createTeam(server.url, { players: 0 });
  for (const template of TEMPLATES.slice(0, 5)) {
    const play = { name: template.name.en, frames: framesOfTemplate(template), updatedAt: new Date().toISOString() };
    await coach.call('PUT', `/plays/${randomUUID()}`, { ...play, teamId: path.split('/').at(-1) });
  }
  const page = await phoneOf(coach, 'coach/plays');
  await button(page, 'New play').tap();
  await stroke(page, 'O1', 'rim');
  await saveAs(page, 'Sixth');
  await button(page, 'See Pro').tap();
  await buy(page, 'Start the trial');
  await button(page, 'Save').tap();
  await expect.poll(async () => (await coach.call('GET', `${path}/plays`)).items.length).toBe(6);
  await button(page, 'Back').tap();
  await expect(shownText(page, '6 of 100 saved')).toBeVisible();
});

test('a failed purchase changes nothing, and the next one opens the form for a second team', async ({
  server,
  phoneOf,
}) => {
  const { coach } = await createTeam(server.url, { players: 0 });
  const page = await phoneOf(coach, 'new-team');
  await button(page, 'See Pro').tap();
  await expect(radio(page, /^Me$/)).toBeChecked();
  server.fail({ method: 'PUT', path: '/billing', times: 1 });
  await buy(page, 'Start the trial');
  await expect(page.getByRole('alert')).toBeVisible();
  expect((await coach.call('GET', '/me')).isPro).toBe(false);

  await buy(page, 'Start the trial');
  await expect(button(page, 'Create team')).toBeVisible();
});

test('Restore brings a purchase from another phone, and says when it is offline', async ({
  server,
  newPerson,
  phoneOf,
}) => {
  server.clock.set(WEDNESDAY);
  const player = await newPerson();
  const page = await phoneOf(player, 'pro');
  await button(page, 'Restore purchases').tap();
  await expect(shownText(page, 'This account has no Pro to restore')).toBeVisible();

  await player.call('PUT', `/billing/purchases/${randomUUID()}`, { planId: 'monthly' });
  await button(page, 'Restore purchases').tap();
  await expect(shownText(page, 'Pro until Apr 10, 2027')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);

  await goOffline(page);
  await button(page, 'Restore purchases').tap();
  await expect(page.getByRole('alert').filter({ hasText: "You're offline" })).toBeVisible();
});
