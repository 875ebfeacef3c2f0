import {
  cpSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { test as base, expect } from '@playwright/test';

import { writeServiceWorker } from '../scripts/lib/offline.mjs';
import { serve } from '../scripts/lib/server.mjs';
import { drive } from './app.mjs';

/** A build on a server of its own, visited once. Nothing is stood in for. */
const test = base.extend({
  serviceWorkers: 'allow',
  permissions: [['notifications'], { option: true }],
  async site({ page }, run, { outputDir }) {
    const folder = `${outputDir}/build`;
    cpSync('dist', folder, { recursive: true });
    const { server, url } = await serve(0, folder);
    const stop = () => server.close().closeAllConnections();
    await page.goto(url);
    await drive(page).start('Draft report');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await run({ folder, url, stop });
    stop();
  },
});

async function skipAMinute(page) {
  // A reminder is armed just after its task shows, and the minute must not pass before that.
  await page.waitForTimeout(1000);
  await page.evaluate(() => {
    const { now } = Date;
    Date.now = () => now() + 61_000;
  });
}

test('after one visit it opens, and restores a copy, with no server', async ({
  site,
  page,
}) => {
  const app = drive(page);
  site.stop();
  await page.goto(`${site.url}/backlog`);
  await expect(app.button('Running: Draft report')).toBeVisible();
  await app.restore(
    JSON.parse(
      readFileSync('__tests__/fixtures/copy-format-1.json', 'utf8').replaceAll(
        '2027-',
        '2025-',
      ),
    ),
  );
  await app.isOn('Reply to landlord');
});

test('it can be installed', async ({ site, page, context }) => {
  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito'),
    site.url,
  ).toEqual([]);
});

test('a new build leaves an open tab alone, then takes over whole at a launch', async ({
  site,
  page,
}) => {
  const app = drive(page);
  const isNew = () => page.locator('script[src*=second]').count();
  const cached = () =>
    page.evaluate(async () => {
      const cache = await caches.open((await caches.keys())[0]);
      return (await cache.keys()).map(({ url }) => url).join();
    });
  // A second build: each script that the page names has a new address.
  const scripts = `${site.folder}/_expo/static/js/web`;
  const old = readdirSync(scripts).filter((name) => !name.startsWith('worker'));
  for (const name of old)
    renameSync(`${scripts}/${name}`, `${scripts}/second-${name}`);
  const html = readFileSync(`${site.folder}/index.html`, 'utf8');
  writeFileSync(
    `${site.folder}/index.html`,
    html.replaceAll('/js/web/', '/js/web/second-'),
  );
  await writeServiceWorker(site.folder);
  await page.evaluate(async () =>
    (await navigator.serviceWorker.ready).update(),
  );
  await expect.poll(cached, { timeout: 40_000 }).not.toContain(`/${old[0]}`);

  site.stop();
  await app.switchTo('Call');
  await app.chooseCopy({ tasks: [] });
  await expect(app.button('Replace')).toBeVisible();
  expect(await isNew()).toBe(0);
  await page.goto(site.url);
  await expect(app.button('Resume Draft report')).toBeVisible();
  expect(await isNew()).toBe(old.length);
});

test('a real notification has buttons, outlives the page, and acts once', async ({
  site,
  page,
  context,
}) => {
  const app = drive(page);
  const [worker] = context.serviceWorkers();
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(
        ({ title, body, actions }) => [
          title,
          body,
          ...actions.map((action) => action.title),
        ],
      ),
    );
  await app.tab('Backlog');
  await app.add('Take meds in 1 minute');
  await expect(app.button('Edit Take meds')).toBeVisible();
  await skipAMinute(page);
  await expect
    .poll(shown)
    .toEqual([['Ready for this?', 'Take meds', 'Done', 'In 15 min']]);

  const waiting = drive(await context.newPage());
  await waiting.timer.page().goto(site.url);
  await waiting.isOn('The app is open in another tab');
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    await Promise.all(
      [1, 2].map(() => self.passOn({ notification, action: 'done' })),
    );
  });
  await expect(page.getByText('Finished “Take meds”')).toBeVisible();
  await expect(app.button('Running: Draft report'), site.url).toBeVisible();
  await expect.poll(shown).toEqual([]);

  await app.press('Undo');
  await expect(app.button('Edit Take meds')).toBeVisible();
  await waiting.press('Move it here');
  await waiting.switchTo('Call');
  await waiting.tab('Backlog');
  await expect(waiting.button('Edit Take meds')).toBeVisible();
});

test('with no page open, a click only opens the app, and a button answers', async ({
  site,
  page,
  context,
}) => {
  const app = drive(page);
  await app.switchTo('Call');
  await skipAMinute(page);
  const shown = () =>
    context.serviceWorkers()[0].evaluate(async () => {
      const [notification] = await self.registration.getNotifications();
      return notification && [notification.tag, notification.data];
    });
  await expect.poll(shown).toBeDefined();
  const [reminder, click] = await shown();

  for (const [answer, parked] of [
    [click, 'Draft report'],
    ['accept', 'Call'],
  ]) {
    await page.goto('about:blank');
    await page.goto(
      `${site.url}/#${new URLSearchParams({ reminder, answer })}`,
    );
    await expect(app.button(`Edit ${parked}`)).toBeVisible();
    await app.press('Pause');
    await app.press('Continue');
    await expect(app.heading(parked)).toHaveCount(0);
  }
});

test('persistence is asked for after the first task, and a refusal is told', async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.timesAsked = 0;
    navigator.storage.persist = async () => !++window.timesAsked;
  });
  await page.goto('/settings');
  await expect(
    page.getByText('Everything stays on this device.', { exact: true }),
  ).toBeVisible();
  expect(await page.evaluate(() => window.timesAsked)).toBe(0);
  await drive(page).tab('Focus');
  await drive(page).start('Draft report');
  await drive(page).tab('Settings');
  await expect(page.getByText('This browser may clear it')).toBeVisible();
});
