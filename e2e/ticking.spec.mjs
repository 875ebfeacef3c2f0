import { expect, test } from './app.mjs';

/** What changes on the page, and how many calls reach the database, in the next three seconds. */
async function watchTicks(page) {
  await page.evaluate(() => {
    window.seen = { changed: [], databaseCalls: 0 };
    new MutationObserver((records) => {
      for (const { target } of records)
        window.seen.changed.push(
          target.parentElement.closest('[role=timer]') ? 'clock' : 'other',
        );
    }).observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
      characterData: true,
    });
  });
  await page.clock.runFor(3000);
  return page.evaluate(() => window.seen);
}

test.beforeEach(async ({ app, page }) => {
  await app.start('Draft report');
  await app.pass(2);
  await expect(app.timer).toHaveText(/^00:02:0\d$/);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.evaluate(() => {
    window.seen = { databaseCalls: 0 };
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (...message) {
      window.seen.databaseCalls++;
      postMessage.apply(this, message);
    };
  });
  // The day's safety copy may still be under way, and is no part of a tick.
  await expect(async () => {
    await page.evaluate(() => (window.seen.databaseCalls = 0));
    await page.waitForTimeout(1500);
    expect(await page.evaluate(() => window.seen.databaseCalls)).toBe(0);
  }).toPass();
});

test('a tick changes only the clock, and writes nothing', async ({ page }) => {
  expect(await watchTicks(page)).toEqual({
    changed: ['clock', 'clock', 'clock'],
    databaseCalls: 0,
  });
});

test('a hidden tab draws nothing, keeps its title ticking, and catches up', async ({
  app,
  page,
}) => {
  await app.setHidden(true);
  const before = await page.title();
  expect(await watchTicks(page)).toEqual({ changed: [], databaseCalls: 0 });
  expect(await page.title()).not.toBe(before);

  await app.setHidden(false);
  await expect(app.timer).toHaveText((await page.title()).slice(0, 8));
});
