import { BACKLOG_FIELD, expect, test } from './app.mjs';

test('Back goes through every tab visited', async ({ app, page }) => {
  const visited = ['Backlog', 'Stats', 'Focus', 'Stats', 'Settings'];
  for (const name of visited) await app.tab(name);
  for (const name of ['Focus', ...visited].reverse().slice(1)) {
    await page.goBack();
    await app.isOn(name);
  }
});

test('Enter in the picker adds', async ({ app }) => {
  await app.tab('Backlog');
  await app.field(BACKLOG_FIELD).fill('Book dentist');
  await app.press('Pick a time');
  await app.field('Due date and time').fill('2027-01-07T10:30');
  await app.field('Due date and time').press('Enter');
  await expect(app.button('Edit Book dentist')).toContainText('Tomorrow 10:30');
  await expect(app.field(BACKLOG_FIELD)).toHaveValue('');
});

test('just after midnight, Stats has numbers for a task that is running', async ({
  app,
  page,
}) => {
  await app.pass(9 * 60);
  await app.start('Draft report');
  await app.pass(60);
  await app.tab('Stats');
  await expect(page.getByLabel(/^Focus time: \d+s/)).toBeVisible();
  await expect(page.getByText('Start a task to see numbers.')).toHaveCount(0);
});

test('a name typed with no field open presses no button', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await page.keyboard.type('update budgets', { delay: 30 });
  await expect(app.button('Pause')).toBeVisible();
  await page.waitForTimeout(1100);
  await page.keyboard.press('d');
  await expect(app.button('Undo')).toBeVisible();
});

test('a sheet with no field opens with the focus on show', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await page.getByLabel(/^Fix the time,/).press('Enter');
  await expect(app.button('Cancel')).toBeFocused();
});

test('work done without pressing Continue can be counted', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.pass(5);
  await app.press('Pause');
  await app.pass(45);
  await page.getByLabel(/^Fix the time,/).click();
  await app.press('Stopped just now');
  await app.press('Save');
  await expect(app.timer).toHaveText(/^00:50/);
});

test('after Done, a parked task whose reminder has come is asked about once', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.switchTo('Call');
  await app.pass(2);
  await app.press('Remind me…');
  await app.press('In 15 min');
  await expect(page.getByTestId('next-reminder')).toBeVisible();
  for (const minutes of [8, 8]) await app.pass(minutes);
  await app.press('Done');
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.button('Start now')).toBeVisible();
  await expect(app.button('Go back')).toHaveCount(0);
});

test('on a wide window, each list lines up under its heading', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 880, height: 1400 });
  await app.start('Draft report');
  await app.switchTo('Call');
  for (const name of ['Backlog', 'Stats', 'Focus']) {
    await app.tab(name);
    if (name === 'Backlog') await app.add('Taxes');
    const row = await page.locator('[data-index="0"] > *').last().boundingBox();
    const { x } = await app.heading(name).boundingBox();
    expect([name, row.x, row.width]).toEqual([name, x, 880 - 2 * x]);
  }
});

test.describe('in German, narrow, with large text', () => {
  test.use({
    locale: 'de-DE',
    viewport: { width: 320, height: 568 },
    textScale: 2,
  });

  test('the charts’ labels stand apart', async ({ app, page }) => {
    await app.start('Bericht');
    await app.pass(10);
    await app.tab('Stats');
    for (const [period, chart] of [
      ['Today', /^Focus rose/],
      ['All time', /^Focus by day/],
    ]) {
      await app.press(period);
      const labels = page.getByLabel(chart).locator('text[text-anchor]');
      await expect(labels).toHaveCount(2);
      const [left, right] = await Promise.all(
        (await labels.all()).map((label) => label.boundingBox()),
      );
      expect(right.x - (left.x + left.width)).toBeGreaterThan(8);
    }
  });
});
