import { BACKLOG_FIELD, expect, test } from './app.mjs';

test.beforeEach(({ app }) => app.tab('Backlog'));

test('thoughts can be typed without a pause, and each new row is brought into view', async ({
  app,
  page,
}) => {
  await app.field(BACKLOG_FIELD).click();
  await page.keyboard.type(
    Array.from({ length: 60 }, (_, index) => `Thought ${index + 1}\n`).join(''),
  );
  await expect(app.button('Edit Thought 60')).toBeInViewport({ ratio: 1 });
  expect(
    await page.getByRole('button', { name: /^Edit/ }).count(),
  ).toBeLessThan(40);
  await page.keyboard.type('Stretch in 20m\n');
  await expect(app.button('Edit Stretch')).toBeInViewport({ ratio: 1 });

  await app.button('Edit Stretch').hover();
  await page.mouse.wheel(0, 10_000);
  await app.press('Delete Thought 60');
  await expect(app.button('Undo')).toBeVisible();
  await expect(app.button('Edit Thought 57')).toBeInViewport();
});

test('the picker is a real date-time input, and a past time is refused', async ({
  app,
  page,
}) => {
  await app.field(BACKLOG_FIELD).fill('Taxes');
  await app.press('Pick a time');
  await expect(page.getByText('only while this tab is open')).toBeVisible();
  await page.getByLabel('Due date and time').fill('2027-01-05T10:00');
  await app.press('Add');
  await expect(page.getByRole('alert')).toHaveText(
    'That time has passed. Pick a later one.',
  );
  await page.getByLabel('Due date and time').fill('2027-01-31T10:00');
  await page.keyboard.press('Enter');
  await expect(app.button('Edit Taxes')).toContainText('Sun 31 Jan, 10:00');
});

test('swiping deletes or starts a row', async ({ app, page }) => {
  async function swipe(title, distance) {
    const { x, y, width } = await app.button(`Edit ${title}`).boundingBox();
    await page.mouse.move(x + width - 10, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + width - 10 + distance, y + 20, { steps: 8 });
    await page.mouse.up();
  }
  await app.add('Keep');
  await app.add('Drop');
  await swipe('Drop', -40);
  await expect(page.getByRole('dialog')).toBeHidden();
  await swipe('Drop', -140);
  await expect(page.getByText('Deleted “Drop”')).toBeVisible();
  await swipe('Keep', 140);
  await app.isOn('Keep');
});

test('Tab reaches every row of a long list in order', async ({ app, page }) => {
  await app.field(BACKLOG_FIELD).click();
  await page.keyboard.type(
    Array.from({ length: 30 }, (_, index) => `Row ${index}\n`).join(''),
  );
  await expect(app.button('Edit Row 29')).toBeVisible();
  await page.reload();
  await app.button('Edit Row 0').focus();
  for (let row = 1; row < 30; row++) {
    await expect(app.button(`Edit Row ${row}`)).toBeAttached();
    for (let press = 0; press < 4; press++) await page.keyboard.press('Tab');
    await expect(app.button(`Edit Row ${row}`)).toBeFocused();
  }
});

test('a pasted list is shown first, and survives a reload', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      '- Buy stamps\r\n- Ring the vet tomorrow at 10am\r\n',
    ),
  );
  await app.field(BACKLOG_FIELD).press('ControlOrMeta+V');
  await expect(page.getByText('You pasted a list')).toBeVisible();
  await page.reload();
  await app.press('Add 2 tasks');
  await expect(app.button('Edit Ring the vet')).toContainText('Tomorrow 10:00');
});

test('a thought entered just before a reload is saved, or still in the field', async ({
  app,
  page,
}) => {
  for (let round = 0; round < 8; round++) {
    await app.add(`Thought ${round}`);
    await page.reload();
    await expect(
      app
        .button(`Edit Thought ${round}`)
        .or(page.locator('textarea', { hasText: `Thought ${round}` })),
    ).toBeVisible();
  }
});
