import { expect, FOCUS_FIELD, test } from './app.mjs';

async function switchAfterTwoMinutes(app) {
  await app.start('Draft report');
  await app.pass(2);
  await app.switchTo('Reply to landlord');
}

test('check 1: start a task', async ({ app, page }) => {
  await expect(app.button('Start')).toBeDisabled();
  await page.keyboard.type('Draft report');
  await app.press('Start');
  await expect(app.timer).toHaveText(/00:00:0\d/);
  await expect(page.getByText('Nothing parked.')).toBeVisible();
  await app.tab('Stats');
  await expect(page.getByText('Start a task to see numbers.')).toBeVisible();
});

test('check 2: switch', async ({ app, page }) => {
  await switchAfterTwoMinutes(app);
  await expect(app.timer).toHaveText(/00:00:0\d/);
  await expect(app.button('Edit Draft report')).toContainText('2m so far');
  await app.tab('Stats');
  await expect(page.getByLabel('Interruptions: 1')).toBeVisible();
});

test('checks 3 and 5: the nudge comes, and its click goes back', async ({
  app,
  page,
}) => {
  await switchAfterTwoMinutes(app);
  await app.pass(0.5);
  expect(await app.notifications()).toEqual([]);
  await app.pass(0.5);
  await expect
    .poll(app.notifications)
    .toEqual([
      { title: 'Go back to this?', body: 'Draft report', isOpen: true },
    ]);

  await app.tab('Settings');
  await page.evaluate(() => window.notifications[0].onclick());
  await app.isOn('Draft report');
  await expect(app.timer).toHaveText(/00:02:/);
  await expect(app.button('Resume Reply to landlord')).toBeVisible();
});

test('check 4: resuming cancels the reminder', async ({ app }) => {
  await switchAfterTwoMinutes(app);
  await app.press('Resume Draft report');
  await app.isOn('Draft report');
  await app.pass(5);
  await expect(app.timer).toHaveText(/00:07:/);
  expect(await app.notifications()).toEqual([]);
});

test('checks 6 and 7: a due reminder fires unless its task was deleted', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.tab('Backlog');
  await app.add('Book dentist in 2 minutes');
  await app.add('Return parcel in 2 minutes');
  await app.add('Renew passport in 60 days');
  await app.press('Delete Return parcel');
  await expect(app.button('Undo')).toBeVisible();
  await app.pass(2);
  await expect
    .poll(app.notifications)
    .toMatchObject([{ body: 'Book dentist' }]);
  await expect(app.button('Running: Draft report')).toBeVisible();
  await expect(page.getByText('Ready for this?')).toBeVisible();
});

test('check 9: relaunch mid-task', async ({ app, page }) => {
  await app.start('Draft report');
  await page.goto('about:blank');
  await page.clock.setSystemTime(new Date('2027-01-06T14:05:30Z'));
  await page.goto('/');
  await expect(app.timer).toHaveText(/00:05:/);
});

test.describe(() => {
  test.use({ permission: 'default' });

  test('check 10: notifications denied', async ({ app, page }) => {
    await switchAfterTwoMinutes(app);
    await app.pass(1);
    await app.press('Go back');
    await app.isOn('Draft report');
    await app.press('Reminders are off');
    await expect(page).toHaveURL(/\/settings$/);
  });
});

test("check 11: the tab's title shows the task and its time, until Done", async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.pass(2);
  await expect(page).toHaveTitle(/^00:02:\d\d · Draft report$/);
  await app.press('Done');
  await expect(page).toHaveTitle('Task Switching Timer');
});

test('check 12: a copy is saved, all data deleted, and the copy restored', async ({
  app,
  page,
}) => {
  await switchAfterTwoMinutes(app);
  await app.tab('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press('Save a copy'),
  ]);
  await app.press('Delete all data');
  await page.keyboard.type('DELETE\n');
  await expect(page.getByText('All data is deleted.')).toBeVisible();
  await app.tab('Focus');
  await expect(app.field(FOCUS_FIELD)).toBeFocused();

  const readStorage = async () => {
    let text = JSON.stringify(localStorage);
    for await (const folder of (
      await navigator.storage.getDirectory()
    ).values()) {
      for await (const file of folder.values?.() ?? [folder])
        text += await (await file.getFile()).text();
    }
    return text;
  };
  // A file that the app is writing can go between being listed and being read.
  let stored;
  await expect(
    async () => (stored = await page.evaluate(readStorage)),
  ).toPass();
  expect(stored).toContain('SQLite format');
  expect(stored).not.toContain('Draft report');

  await app.tab('Settings');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    app.press('Restore a copy'),
  ]);
  await chooser.setFiles(await download.path());
  await app.press('Replace');
  await app.press('Paused: Reply to landlord');
  await expect(app.button('Resume Draft report')).toBeVisible();
});
