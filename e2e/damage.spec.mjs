import { writeFileSync } from 'node:fs';

import { createProfile } from '../bench/profile.mjs';
import { generateCopy } from '../bench/stores.mjs';
import { serve } from '../scripts/lib/server.mjs';
import { drive, expect, parkedTask, test } from './app.mjs';

const POOL_HEADER = 4096;
const PAGE = 16384;
const DAMAGED = 'Your data is damaged or missing';

/** Runs in a page of the app's origin. Gives the names in the pool, and spoils the main file if asked. */
async function inPool(spoil) {
  const names = [];
  for await (const handle of (
    await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle('expo-sqlite')
  ).values()) {
    const [name] = (await (await handle.getFile()).slice(0, 64).text()).split(
      '\0',
    );
    names.push(name);
    if (!spoil || name !== '/tasks.db') continue;
    const writer = await handle.createWritable({ keepExistingData: true });
    await writer.write({
      type: 'write',
      position: spoil.at,
      data: new Uint8Array(spoil.length).fill(0xa5),
    });
    await writer.close();
  }
  return names;
}

async function damage({ app, page }, at, length) {
  await app.start('Draft report');
  await expect
    .poll(() => page.evaluate(inPool).catch(() => []), { timeout: 10_000 })
    .toContain('/safety-1.db');
  await page.waitForTimeout(500);
  await page.goto('/manifest.webmanifest');
  await expect(() => page.evaluate(inPool, { at, length })).toPass();
  await page.goto('/');
}

test('a damaged header leads back to the safety copy, and the file can be saved out', async ({
  app,
  page,
}) => {
  await damage({ app, page }, POOL_HEADER, 16);
  await app.isOn(DAMAGED);
  await page.getByRole('button', { name: /^Use the safety copy from/ }).click();
  await app.isOn('Draft report');
  await app.tab('Settings');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press('Save the damaged file'),
  ]);
  expect(download.suggestedFilename()).toBe('task-timer-damaged.db');
  await page.reload();
  await expect(app.button('Running: Draft report')).toBeVisible();
});

test('a damaged page of sessions is told, with a way on', async ({
  app,
  page,
}) => {
  // The sessions table's root is the seventh page.
  await damage({ app, page }, POOL_HEADER + 6 * PAGE, PAGE);
  await app.isOn(DAMAGED);
  await app.press('Start afresh');
  await app.press('Start afresh');
  await app.start('New day');
});

test('a saved copy is restored over a damaged file', async ({ app, page }) => {
  await damage({ app, page }, POOL_HEADER, 16);
  await app.pickCopy({ tasks: [parkedTask('Taxes', 5)] });
  await app.press('Replace');
  await app.press('Resume Taxes');
  await app.isOn('Taxes');
  await page.reload();
  await app.isOn('Taxes');
});

test('a damaged byte in the pool’s header is mended, and said so', async ({
  app,
  page,
}) => {
  await damage({ app, page }, 517, 1);
  await expect(page.getByText('has been mended')).toBeVisible();
  await app.isOn('Draft report');
});

for (const script of ['worker', 'mountScreens'])
  test(`a ${script} script that does not load is told`, async ({
    app,
    page,
    context,
  }) => {
    await context.route(`**/${script}-*.js`, (route) => route.abort());
    await page.reload();
    await app.isOn('Part of the app didn’t load');
    await context.unroute(`**/${script}-*.js`);
    await app.press('Try again');
    await app.start('Draft report');
  });

test('it works behind COOP and COEP headers', async ({ page }) => {
  const { server, url } = await serve(0, 'dist', {
    'Cross-Origin-Opener-Policy': 'same-origin',
    'Cross-Origin-Embedder-Policy': 'require-corp',
  });
  await page.goto(url);
  await drive(page).start('Draft report');
  server.close();
});

test('a very slow page does not take itself for a second tab', async ({
  app,
  page,
  context,
}) => {
  await app.start('Draft report');
  await (
    await context.newCDPSession(page)
  ).send('Emulation.setCPUThrottlingRate', { rate: 20 });
  await page.reload();
  await expect(app.timer).toBeVisible({ timeout: 45_000 });
});

test('Delete all data works with storage nearly full', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  await app.restore(
    JSON.parse(
      generateCopy({
        finished: 1500,
        backlog: 5,
        days: 400,
        now: Date.parse('2027-01-06'),
      }),
    ),
  );
  const devtools = await context.newCDPSession(page);
  const { usage } = await devtools.send('Storage.getUsageAndQuota', {
    origin: baseURL,
  });
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: baseURL,
    quotaSize: usage + 20_000,
  });
  await page.reload();
  await app.tab('Settings');
  await app.press('Delete all data');
  await page.keyboard.type('delete\n');
  await expect(page.getByText('All data is deleted.')).toBeVisible();
  await app.tab('Backlog');
  await expect(page.getByText('Nothing queued.')).toBeVisible();
});

test('a copy of 82,000 tasks restores with progress, can be cancelled, and is saved again', async ({
  baseURL,
}) => {
  test.setTimeout(240_000);
  const profile = createProfile();
  const { context, page } = await profile.open();
  const app = drive(page);
  const path = `${profile.folder}/copy.json`;
  writeFileSync(
    path,
    generateCopy({ finished: 82_000, backlog: 0, days: 6000 }),
  );
  async function choose(file) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      app.press('Restore a copy'),
    ]);
    await chooser.setFiles(file);
  }
  const slowly = expect.configure({ timeout: 100_000 });

  await page.goto(baseURL);
  await app.start('Draft report');
  await app.tab('Settings');
  await choose(path);
  await app.press('Replace');
  await slowly(page.getByRole('progressbar')).toHaveAttribute(
    'aria-valuenow',
    /^[1-9]/,
  );
  await app.press('Cancel');
  await slowly(page.getByText('Stopped. Nothing was changed.')).toBeVisible();
  await expect(app.button('Running: Draft report')).toBeVisible();

  await app.press('Replace');
  await slowly(page.getByText('Your copy is restored.')).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.press('Save a copy'),
  ]);
  await choose(await download.path());
  await slowly(page.getByText('with the copy’s 82,000 tasks')).toBeVisible();
  await context.close();
  profile.remove();
});
