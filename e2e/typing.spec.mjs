import { expect, FOCUS_FIELD, test } from './app.mjs';

test('keys typed while the database opens are kept', async ({
  app,
  page,
  context,
}) => {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await context.route('**/*.wasm', (route) =>
    released.then(() => route.continue()),
  );
  await page.reload();
  await expect(app.field(FOCUS_FIELD)).toBeFocused();
  await page.keyboard.type('Draft report\n');
  await expect(app.timer).toBeHidden();
  release();
  await app.isOn('Draft report');
});

test('Enter that confirms a composition starts nothing', async ({
  app,
  page,
  context,
}) => {
  const input = await context.newCDPSession(page);
  await expect(app.field(FOCUS_FIELD)).toBeFocused();
  await input.send('Input.imeSetComposition', {
    text: 'ほうこく',
    selectionStart: 4,
    selectionEnd: 4,
  });
  await input.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await input.send('Input.insertText', { text: '報告' });
  await page.keyboard.insertText('書');
  await page.keyboard.press('Enter');
  await app.isOn('報告書');
  await expect(page.getByText('Nothing parked.')).toBeVisible();
});

test('pasted line breaks and tabs become spaces, and markup stays text', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('<b>Fix</b>\r\n"100%"\t_now_\n'),
  );
  await app.field(FOCUS_FIELD).press('ControlOrMeta+V');
  await expect(app.field(FOCUS_FIELD)).toHaveValue('<b>Fix</b> "100%" _now_ ');
  await page.keyboard.press('Enter');
  await app.press('Done');
  await page.keyboard.type('<b');
  await expect(page.getByRole('option')).toContainText(
    '<b>Fix</b> "100%" _now_',
  );
});

test('a right-to-left title reads right to left', async ({ app, page }) => {
  await app.start('לכתוב דוח!');
  await expect(app.heading('לכתוב דוח!')).toHaveCSS('direction', 'rtl');
  await app.press('Switch');
  await expect(page.getByText('will wait for you')).toHaveCSS(
    'direction',
    'ltr',
  );
});

test('a half-typed name survives a reload, with the caret at its end', async ({
  app,
  page,
}) => {
  await app.field(FOCUS_FIELD).fill('Draft rep');
  await page.reload();
  await expect(app.field(FOCUS_FIELD)).toBeFocused();
  await page.keyboard.type('ort\n');
  await app.isOn('Draft report');
});

test('arrows, Escape and Enter work the suggestions', async ({ app, page }) => {
  const { keyboard } = page;
  await app.start('Draft report');
  await app.switchTo('Read mail');
  await app.switchTo('Call');
  await app.press('Switch');
  await keyboard.type('re');
  await expect(page.getByText('2 suggestions')).toBeAttached();
  await keyboard.press('Escape');
  await expect(page.getByRole('option')).toHaveCount(0);

  await keyboard.press('Backspace');
  for (const key of ['ArrowDown', 'ArrowDown', 'ArrowUp', 'ArrowDown'])
    await keyboard.press(key);
  const chosen = page.getByRole('option', { selected: true });
  await expect(chosen).toHaveAccessibleName(/^Draft report, parked/);
  await expect(app.field('What came up?')).toHaveAttribute(
    'aria-activedescendant',
    await chosen.getAttribute('id'),
  );
  await keyboard.press('Enter');
  await app.isOn('Draft report');
});

test('the core job needs no pointer, and shortcuts never fire in a field', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  await page.setViewportSize({ width: 1280, height: 800 });
  await expect(app.field(FOCUS_FIELD)).toBeFocused();
  await keyboard.type('Draft report\n');
  await expect(app.button('Switch')).toHaveText('SwitchS');

  await keyboard.press('s');
  await keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await keyboard.press('s');
  await keyboard.type('dp bs');
  await keyboard.press('Tab');
  await keyboard.type('Page two\n');
  await app.isOn('dp bs');

  await keyboard.press('p');
  await expect(app.button('Continue')).toBeVisible();
  await keyboard.press('b');
  await app.isOn('Draft report');
  await keyboard.press('d');
  await expect(app.button('Go back')).toBeFocused();
  await keyboard.press('Control+z');
  await app.isOn('Draft report');
});

test('typing over the offer names a new task, and fires no shortcut', async ({
  app,
  page,
}) => {
  await app.start('Report');
  await app.switchTo('Mail');
  await app.press('Done');
  await expect(app.button('Go back')).toBeFocused();
  await page.keyboard.type('buy dog food\n');
  await app.isOn('buy dog food');
  await expect(app.button('Resume Report')).toBeVisible();
});

test('a double click acts once', async ({ app }) => {
  await app.start('Draft report');
  await app.button('Pause').dblclick({ delay: 60 });
  await expect(app.button('Continue')).toBeVisible();
  await app.button('Switch').dblclick({ delay: 60 });
  await expect(app.field('What came up?')).toBeFocused();
  await app.field('What came up?').fill('Call');
  await app.field('What came up?').press('Enter');
  await app.button('Resume Draft report').dblclick({ delay: 60 });
  await app.isOn('Draft report');
  await app.tab('Stats');
  await expect(app.button('Running: Draft report')).toBeVisible();
});
