import { expect, test } from './app.mjs';

test('focus goes to the task that is started or resumed', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await expect(app.heading('Draft report')).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(app.button('Edit Draft report')).toBeFocused();

  await app.switchTo('Call');
  await app.button('Resume Draft report').press('Enter');
  await expect(app.heading('Draft report')).toBeFocused();

  await app.tab('Backlog');
  await app.add('Stretch');
  await app.button('Start now Stretch').press('Enter');
  await expect(app.heading('Stretch')).toBeFocused();
});

test('focus goes to the next row after a delete, and to the heading after the last', async ({
  app,
}) => {
  await app.tab('Backlog');
  for (const title of ['One', 'Two', 'Three']) await app.add(title);

  await app.button('Delete Two').press('Enter');
  await expect(app.button('Edit Three')).toBeFocused();

  await app.button('Edit Three').press('Enter');
  await app.button('Delete').press('Enter');
  await expect(app.button('Edit One')).toBeFocused();

  await app.button('Delete One').press('Enter');
  await expect(app.heading('Backlog')).toBeFocused();
});

test('an answered prompt hands focus back to the screen', async ({ app }) => {
  await app.start('Draft report');
  await app.switchTo('Call');
  await app.pass(2);
  await app.tab('Stats');
  await app.button('Later').press('Enter');
  await expect(app.heading('Stats')).toBeFocused();
});

test('Undo waits for as long as it has focus', async ({ app, page }) => {
  await app.start('Draft report');
  await app.press('Done');
  await app.button('Undo').focus();
  await page.clock.runFor(20_000);
  await expect(app.button('Undo')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.clock.runFor(5000);
  await expect(app.button('Undo')).toBeHidden();
});

test('B goes back once, even when another task was parked since', async ({
  app,
  page,
}) => {
  await app.start('First');
  await app.switchTo('Second');
  await app.pass(2);
  await app.press('Done');
  await app.start('Third');
  await app.press('Undo');
  await expect(app.button('Resume Second')).toBeVisible();
  await page.keyboard.press('b');
  await app.isOn('First');
  await app.tab('Stats');
  await expect(page.getByLabel('Interruptions: 2')).toBeVisible();
});
