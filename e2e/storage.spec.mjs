import { spawnSync } from 'node:child_process';

import { drive, expect, FOCUS_FIELD, test } from './app.mjs';

test('a second tab offers to move the app, and loses nothing', async ({
  app,
  page,
  context,
}) => {
  await app.start('Draft report');
  const second = await context.newPage();
  await second.goto('/');
  await drive(second).isOn('The app is open in another tab');

  await app.switchTo('Call');
  await drive(second).press('Move it here');
  await drive(second).press('Resume Draft report');
  await drive(second).isOn('Draft report');

  await app.press('Move it here');
  await expect(app.button('Resume Call')).toBeVisible();
  await expect(page.getByRole('timer')).toBeVisible();
});

test('each address opens its screen, however quickly the page is reloaded', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  for (const name of [
    'Backlog',
    'Stats',
    'Settings',
    'Backlog',
    'Stats',
    'Settings',
  ]) {
    await page.goto(`/${name.toLowerCase()}/`);
    await app.isOn(name);
    await expect(app.button('Running: Draft report')).toBeVisible();
  }
  await page.goto('/edit');
  await app.isOn('Draft report');
  await app.press('Switch');
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.isOn('Draft report');
});

test('full storage refuses the write and keeps the typing', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.start('Draft report');
  await app.press('Done');
  await expect(app.button('Undo')).toBeVisible();
  const browser = await context.newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: 1,
  });
  // A file keeps the room that it was granted until it is opened again.
  await page.reload();
  await expect(page.getByRole('option')).toBeVisible();
  await page.keyboard.type('Call\n');
  await expect(page.getByRole('alert')).toHaveText("Couldn't save — try again");
  await expect(app.field(FOCUS_FIELD)).toHaveValue('Call');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await page.keyboard.press('Enter');
  await app.isOn('Call');
  await page.reload();
  await app.tab('Stats');
  await expect(page.getByLabel('Completion rate: 50%')).toBeVisible();
});

test('blocked storage is explained', async ({ app, page }) => {
  await page.addInitScript(() => {
    const blocked = () => new DOMException('Access is denied', 'SecurityError');
    navigator.locks.request = () => Promise.reject(blocked());
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw blocked();
      },
    });
  });
  await page.reload();
  await app.isOn('This browser can’t keep your data');
});

test('a busy port is a clear error', ({ baseURL }) => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['scripts/serve.mjs', new URL(baseURL).port],
    { encoding: 'utf8' },
  );
  expect([status, stderr]).toEqual([
    1,
    expect.stringMatching(/^Port \d+ is busy/),
  ]);
});
