import {
  BACKLOG_FIELD,
  expect,
  FOCUS_FIELD,
  parkedTask,
  storedTask,
  test,
} from './app.mjs';

const ADDRESS =
  'https://example.org/reports/2027/quarterly_budget_review_final_v2?section=costs&view=everything';
const WHOLE = { ratio: 0.98 };
const sized = (width, height, more) =>
  test.extend({ viewport: { width, height }, ...more });
const parkedTasks = (count) =>
  Array.from({ length: count }, (_, index) =>
    parkedTask(`Parked ${index + 1}`, 60 + index),
  );

async function wheel(page, distance) {
  await page.mouse.move(100, 300);
  await page.mouse.wheel(0, distance);
}

sized(320, 454)(
  'a short window with no keyboard still asks',
  async ({ app }) => {
    await app.start('Draft report');
    await app.switchTo('Call');
    await app.pass(1);
    await expect(app.button('Go back')).toBeInViewport(WHOLE);
    await app.tab('Backlog');
    await app.add('Stretch in 2m');
    await expect(app.button('Edit Stretch')).toBeVisible();
    await app.pass(2);
    await expect(app.button('Start now')).toBeInViewport(WHOLE);
  },
);

sized(375, 667, { hasTouch: true, isMobile: true })(
  'a question gives way to a keyboard, and comes back',
  async ({ app, page }) => {
    await app.tab('Backlog');
    await app.add('Stretch in 2m');
    await expect(app.button('Edit Stretch')).toBeVisible();
    await app.pass(2);
    await expect(app.button('Dismiss')).toBeVisible();
    await page.setViewportSize({ width: 375, height: 360 });
    await expect(app.button('Dismiss')).toBeHidden();
    await page.setViewportSize({ width: 375, height: 667 });
    await expect(app.button('Dismiss')).toBeVisible();
  },
);

test('titles are whole, and a pasted address wraps', async ({ app, page }) => {
  await app.start(ADDRESS);
  await expect(app.heading(ADDRESS)).toBeInViewport({ ratio: 1 });
  await app.press('Done');
  await app.tab('Backlog');
  for (const title of ['Email mum and Emma', ADDRESS]) {
    await app.add(title);
    const text = app.button(`Edit ${title}`).getByText(title);
    expect(
      await text.evaluate((node) => [
        node.scrollWidth - node.clientWidth,
        node.scrollHeight - node.clientHeight,
      ]),
    ).toEqual([0, 0]);
    await app.button(`Start now ${title}`).click({ trial: true });
  }
  await expect(page.getByText(ADDRESS, { exact: true })).toBeInViewport({
    ratio: 1,
  });
});

test('a fast scroll on a slow machine reaches the last of 60 parked tasks', async ({
  app,
  page,
  context,
}) => {
  await app.restore({ tasks: parkedTasks(60) });
  await expect(app.button('Resume Parked 1')).toBeVisible();
  await (
    await context.newCDPSession(page)
  ).send('Emulation.setCPUThrottlingRate', { rate: 6 });
  await wheel(page, 50_000);
  await expect(app.button('Resume Parked 60')).toBeInViewport({
    timeout: 15_000,
  });
});

test('the nudge is in view however far the tray is scrolled, and is not also listed', async ({
  app,
  page,
}) => {
  await app.restore({ tasks: parkedTasks(8) });
  await app.start('Draft report');
  await app.switchTo('Call');
  await wheel(page, 5000);
  await app.pass(1);
  await expect(app.button('Go back')).toBeInViewport(WHOLE);
  await wheel(page, -5000);
  await expect(app.button('Resume Parked 1')).toBeVisible();
  await expect(app.button('Resume Draft report')).toBeHidden();
});

test('"Still want this?" is in view for the older of two', async ({
  app,
  page,
}) => {
  await app.restore({
    tasks: [parkedTask('New', 5), parkedTask('Old', 8 * 24 * 60)],
  });
  await app.start('Draft report');
  await expect(page.getByText('Still want this?')).toBeInViewport(WHOLE);
  await expect(app.button('Let it go')).toBeInViewport(WHOLE);
});

sized(375, 553, { permission: 'denied' })(
  'the ring gives way to the banner and a two-line title',
  async ({ app }) => {
    await app.start('Draft report');
    await app.switchTo('Reply to the landlord about the boiler');
    await expect(app.button('Reminders are off')).toBeVisible();
    for (const name of ['Switch', 'Done', 'Pause'])
      await expect(app.button(name)).toBeInViewport(WHOLE);
  },
);

sized(320, 568)('Replace comes into view', async ({ app }) => {
  await app.chooseCopy({ tasks: [] });
  await expect(app.button('Replace')).toBeInViewport(WHOLE);
});

sized(320, 568, { textScale: 2 })(
  'a question and a toast leave a row readable',
  async ({ app, page }) => {
    await app.tab('Backlog');
    for (const text of ['Bins in 2m', 'Post']) await app.add(text);
    await expect(app.button('Edit Post')).toBeAttached();
    await app.pass(3);
    await app.press('Delete Post');
    await expect(app.button('Undo')).toBeInViewport(WHOLE);
    await expect(app.button('Start now')).toBeInViewport(WHOLE);
    const title = page.locator('[data-row]').getByText('Bins');
    await title.scrollIntoViewIfNeeded();
    await expect(title).toBeInViewport(WHOLE);
  },
);

sized(1280, 800)(
  'a wide Focus has two columns, and the question heads the second',
  async ({ app }) => {
    await app.restore({ tasks: parkedTasks(2) });
    await app.start('Draft report');
    await app.switchTo('Call');
    await app.pass(1);
    const [main, question, row] = await Promise.all(
      ['Switch', 'Go back', 'Resume Parked 1'].map((name) =>
        app.button(name).boundingBox(),
      ),
    );
    expect(Math.min(question.x, row.x)).toBeGreaterThan(main.x + main.width);
    expect(question.y).toBeLessThan(row.y);
  },
);

test('the buttons and the ring are where they stay from their first paint', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await page.addInitScript(() => {
    window.places = new Set();
    const frames = new ResizeObserver(() => {
      const boxes = ['[aria-label=Switch]', '[role=timer]'].map((selector) =>
        document.querySelector(selector)?.getBoundingClientRect(),
      );
      if (boxes[0]) window.places.add(JSON.stringify(boxes));
    });
    // A new observation is reported once, just before the next paint.
    new MutationObserver(() => {
      frames.disconnect();
      frames.observe(document.documentElement);
    }).observe(document, { subtree: true, childList: true, attributes: true });
  });
  await page.reload();
  await expect(app.timer).toHaveText(/00:00:0[3-9]/);
  expect(await page.evaluate(() => [...window.places])).toHaveLength(1);
});

test('a finished lap tints the ring', async ({ app, page }) => {
  await app.start('Draft report');
  await expect(page.getByTestId('laps')).toHaveCount(0);
  await app.pass(61);
  await expect(page.getByTestId('laps')).toHaveCount(1);
});

test('a new row among thousands is brought into view', async ({ app }) => {
  await app.restore({
    tasks: Array.from({ length: 3000 }, (_, index) =>
      storedTask(`Row ${index} ${'word '.repeat(index % 17)}`),
    ),
  });
  await app.tab('Backlog');
  for (const [text, title] of [
    ['Last', 'Last'],
    ['First in 20m', 'First'],
  ]) {
    await app.add(text);
    await expect(app.button(`Edit ${title}`)).toBeInViewport(WHOLE);
  }
});

test('a sheet springs back from a short drag, and a long one shuts it', async ({
  app,
  page,
}) => {
  await app.start('Draft report');
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.press('Switch');
  for (const [distance, sheets] of [
    [40, 1],
    [150, 0],
  ]) {
    await page.getByTestId('grip').hover({ position: { x: 195, y: 10 } });
    const { y } = await page.getByTestId('grip').boundingBox();
    await page.mouse.down();
    await page.mouse.move(195, y + 10 + distance, { steps: 15 });
    expect((await page.getByTestId('grip').boundingBox()).y).toBeCloseTo(
      y + distance,
      -1,
    );
    await page.mouse.up();
    await expect(page.getByRole('dialog')).toHaveCount(sheets);
  }
});

test('a pasted megabyte is turned away, and what was typed stays', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('word '.repeat(200_000)),
  );
  for (const [tab, field] of [
    ['Focus', FOCUS_FIELD],
    ['Backlog', BACKLOG_FIELD],
  ]) {
    await app.tab(tab);
    await app.field(field).fill('Call');
    await app.field(field).press('ControlOrMeta+V');
    await expect(page.getByText(/1,000,000 characters/)).toBeVisible();
    await page.reload();
    await expect(app.field(field)).toHaveValue('Call');
  }
});
