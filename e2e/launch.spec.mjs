import { expect, FOCUS_FIELD, test } from './app.mjs';

const preview = (page) =>
  page.evaluate(async () => {
    const folder = await navigator.storage.getDirectory();
    const file = await folder.getFileHandle('preview.json').catch(() => null);
    return (await file?.getFile().then((each) => each.text())) ?? '';
  });

/** Reloads with one script held back, and gives the way to let it through. */
async function reloadWithout(page, script) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page
    .context()
    .route(`**/${script}-*.js`, (route) => held.then(() => route.continue()));
  await page.reload({ waitUntil: 'commit' });
  return release;
}

test('the running task and its time show before the screens have loaded', async ({
  app,
  page,
}) => {
  await app.start('Draft <b>report</b>');
  await app.pass(5);
  await expect.poll(() => preview(page)).toContain('Draft');
  const release = await reloadWithout(page, 'mountScreens');
  await app.isOn('Draft <b>report</b>');
  await expect(app.timer).toHaveText(/^00:05:/);
  await expect(app.field(FOCUS_FIELD)).toHaveCount(0);
  const early = await app.timer.boundingBox();

  release();
  await expect(app.button('Switch')).toBeVisible();
  expect(Math.abs((await app.timer.boundingBox()).y - early.y)).toBeLessThan(
    10,
  );
});

test('so does the backlog, each title where it will stay', async ({
  app,
  page,
}) => {
  await app.tab('Backlog');
  await app.add('Call mum tomorrow at 5');
  await app.add('Buy <b>milk</b>');
  await expect.poll(() => preview(page)).toContain('milk');
  const release = await reloadWithout(page, 'mountScreens');
  const places = () =>
    Promise.all(
      ['Call mum', 'Tomorrow', 'Buy <b>milk</b>'].map(async (words) => {
        const { x, y } = await page.getByText(words).boundingBox();
        return words === 'Tomorrow' ? y : [x, y];
      }),
    );
  const early = await places();

  release();
  await expect(app.button('Start now Call mum')).toBeVisible();
  expect(await places()).toEqual(early);
});

test('typing carries on from the first field into the real one', async ({
  app,
  page,
}) => {
  await expect.poll(() => preview(page)).not.toBe('');
  const release = await reloadWithout(page, 'mountScreens');
  await expect(app.field(FOCUS_FIELD)).toBeFocused();
  await page.keyboard.type('Draft re');
  release();
  await page.keyboard.type('port for the whole quarter', { delay: 30 });
  await app.press('Start');
  await app.isOn('Draft report for the whole quarter');
});

test('a press before the database has opened waits its turn', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await app.switchTo('Call');
  await expect.poll(() => preview(page)).toContain('Call');
  const release = await reloadWithout(page, 'worker');
  await app.press('Resume Draft report');
  release();
  await app.isOn('Draft report');
});

test('by the time a change shows, nothing older is left to preview', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await expect.poll(() => preview(page)).toContain('"active"');
  await app.press('Pause');
  await expect(app.button('Continue')).toBeVisible();
  expect(await preview(page)).not.toContain('"active"');

  await app.tab('Settings');
  await app.press('Delete all data');
  await page.keyboard.type('delete\n');
  await expect(page.getByText('All data is deleted.')).toBeVisible();
  expect(await preview(page)).not.toContain('Draft');
});
