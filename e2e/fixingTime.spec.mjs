import { expect, test } from './app.mjs';

const moveClock = async (page, minutes) =>
  page.clock.setSystemTime(
    (await page.evaluate(() => Date.now())) + minutes * 60_000,
  );

test('a late switch is backdated with the picker', async ({ app, page }) => {
  await app.start('Draft report');
  await app.pass(14);
  await app.switchTo('Call');
  await page.getByRole('button', { name: /^Fix the time/ }).click();
  await page.getByRole('button', { name: /^Started: / }).click();
  await page.getByLabel('Started at').fill('2027-01-06T14:09');
  await expect(page.getByText('“Draft report” ends at 14:09')).toBeVisible();
  await app.press('Save');
  await expect(app.timer).toHaveText(/^00:05:/);
  await expect(app.button('Go back')).toBeVisible();
});

test('a computer’s sleep is asked about, and can be left out', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.pass(10);
  await expect(app.timer).toHaveText(/^00:10:/);
  await app.pass(120);
  await expect(page.getByText('Did you take a break?')).toBeVisible();
  await page.reload();
  await app.press('Leave it out');
  await expect(app.timer).toHaveText(/^00:10:/);
});

test('a hidden tab whose timers were held is not asleep', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.setHidden(true);
  await app.pass(60);
  await app.setHidden(false);
  await expect(app.timer).toHaveText(/^01:00:/);
  await app.press('Pause');
  await expect(app.button('Continue')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Question' })).toBeHidden();
});

for (const minutes of [-60, 60]) {
  test(`a clock wrong by ${minutes} minutes and put right leaves the time as it was`, async ({
    app,
    page,
  }) => {
    await app.start('Draft report');
    await app.pass(10);
    await expect(app.timer).toHaveText(/^00:10:/);
    await moveClock(page, minutes);
    await app.press('Pause');
    await app.press('Continue');
    await expect(app.button('Pause')).toBeVisible();
    await moveClock(page, -minutes);
    await app.press('Pause');
    await expect(app.button('Continue')).toBeVisible();
    await expect(app.timer).toHaveText(/^00:10:/);
    await expect(page.getByRole('group', { name: 'Question' })).toBeHidden();
  });
}
