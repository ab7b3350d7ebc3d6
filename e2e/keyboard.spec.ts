import { button, expect, tab, test } from './support/fixtures.ts';

test('Space and Enter work tabs, chips and switches', async ({ newPerson, phoneOf }) => {
  const page = await phoneOf(await newPerson());
  await tab(page, 'Games').press('Enter');
  await expect(tab(page, 'Games')).toHaveAttribute('aria-selected', 'true');
  await tab(page, 'Profile').press('Space');

  const coachMode = page.getByRole('switch', { name: 'Coach Mode' });
  await coachMode.press('Space');
  await expect(coachMode).toBeChecked();
  await coachMode.press('Enter');
  await expect(coachMode).not.toBeChecked();

  await button(page, /^Settings/).press('Space');
  await page.getByRole('radio', { name: 'Centimetres' }).press('Tab');
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'Inches' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Passing' }).press('Space');
  await expect(page.getByRole('checkbox', { name: 'Passing' })).toBeChecked();
});

test('Tab stays out of a covered screen', async ({ newPerson, phoneOf }) => {
  const page = await phoneOf(await newPerson());
  await expect(button(page, 'Generate plan')).toBeVisible();
  await tab(page, 'Games').click();
  await expect(button(page, 'Add game').first()).toBeVisible();
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden=true] :focus')).toHaveCount(0);
  }
});

test('Enter in a password sheet sends it without leaving the page', async ({ newPerson, phoneOf }) => {
  const page = await phoneOf(await newPerson(), 'settings');
  await button(page, /^Delete my account/).press('Enter');
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('Current password').fill('not-the-password');
  await page.keyboard.press('Enter');
  await expect(sheet.getByRole('alert')).toContainText(/password/i);
});
