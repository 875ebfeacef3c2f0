import { BACKLOG_FIELD, expect, LONG_TITLE, test } from './app.mjs';

const SMALL_PHONE = { width: 320, height: 568 };
const SIZES = [
  [320, 568],
  [360, 640],
  [375, 667],
  [390, 844],
  [430, 932],
  [667, 375],
  [844, 390],
  [768, 1024],
  [1280, 720],
  [1440, 900],
];

/** Whole, with no scrolling. */
async function expectInView(app, names) {
  await expect(app.timer).toBeInViewport({ ratio: 1 });
  for (const name of names)
    await expect(app.button(name), name).toBeInViewport({ ratio: 0.95 });
}

async function awaitNudge(app) {
  await app.start('Draft report');
  await app.switchTo('Reply to landlord', 'Next: the costs table');
  await app.pass(2);
}

async function addDueSoon(app) {
  await app.tab('Backlog');
  await app.add('Take the bins out in 1 minute');
  await app.tab('Focus');
}

test.describe('on a small phone', () => {
  test.use({ viewport: SMALL_PHONE, permission: 'denied' });

  test('the nudge can be answered, even below the banner', async ({ app }) => {
    await awaitNudge(app);
    await expectInView(app, [
      'Reminders are off',
      'Switch',
      'Done',
      'Later',
      'Go back',
    ]);
  });

  test('Undo and the nudge together hide neither the buttons nor a pasted list, which Enter adds', async ({
    app,
    page,
  }) => {
    await awaitNudge(app);
    await app.pass(10);
    await page.getByLabel(/^Fix the time,/).click();
    await app.press('Stopped 5 min ago');
    await app.press('Save');
    await expectInView(app, ['Undo', 'Done', 'Continue', 'Go back']);
    await app.tab('Backlog');
    await app.field(BACKLOG_FIELD).fill('Stamps\nVet\nBooks');
    await expect(page.getByText('Books')).toBeInViewport({ ratio: 1 });
    await app.field(BACKLOG_FIELD).press('Enter');
    await expect(page.getByText('Added 3 tasks')).toBeVisible();
  });

  test('the banner leads straight to the permission', async ({ app, page }) => {
    await awaitNudge(app);
    await app.press('Reminders are off');
    await expect(page.getByText('Not allowed')).toBeInViewport({ ratio: 1 });
  });

  test('a due prompt leaves the timer its buttons', async ({ app }) => {
    await app.start('Draft report');
    await addDueSoon(app);
    await app.pass(2);
    await expectInView(app, ['Switch', 'Done', 'Pause', 'Start now']);
  });

  test('Park and start, and the first match, stay above the keyboard', async ({
    app,
    page,
  }) => {
    await app.start('Draft report');
    await app.switchTo('Call');
    await app.press('Switch');
    await page.setViewportSize({ width: 320, height: 300 });
    await expect(app.button('Park and start')).toBeInViewport({ ratio: 1 });
    await page.keyboard.type('dra');
    await expect(page.getByRole('option')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a small phone at 200% text', () => {
  test.use({ viewport: SMALL_PHONE, textScale: 2 });

  test('the longest title leaves room for the time and Switch', async ({
    app,
  }) => {
    await app.start(LONG_TITLE);
    await expectInView(app, ['Switch']);
  });

  test('a due prompt shows all its answers', async ({ app }) => {
    await app.start('Draft report');
    await addDueSoon(app);
    await app.pass(2);
    await expectInView(app, ['Dismiss', 'In 15 min', 'Start now']);
  });
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
]) {
  test.extend({ viewport })(
    `a nudge and a due reminder are stepped through at ${viewport.width} wide`,
    async ({ app }) => {
      await addDueSoon(app);
      await awaitNudge(app);
      await expectInView(app, ['Switch', 'Go back']);
      await app.press('1 of 2, next question');
      await expectInView(app, ['Switch', 'Start now']);
    },
  );
}

for (const textScale of [1, 2]) {
  for (const [title, note] of [
    ['Draft report', ''],
    ['Draft report', 'Next: the costs table, then ask about the totals'],
    [LONG_TITLE, LONG_TITLE],
  ]) {
    test.extend({ textScale, permission: 'denied' })(
      `Go back is in view at any size, with ${100 * textScale}% text and a note of ${note.length}`,
      async ({ app, page }) => {
        await app.start(title);
        await app.switchTo('Reply to landlord', note);
        await app.pass(2);
        for (const [width, height] of SIZES) {
          await page.setViewportSize({ width, height });
          await expect(
            app.button('Go back'),
            `${width}×${height}`,
          ).toBeInViewport({ ratio: 0.95 });
        }
      },
    );
  }
}
