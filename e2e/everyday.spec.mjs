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
