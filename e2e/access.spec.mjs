import { AxeBuilder } from '@axe-core/playwright';

import { BACKLOG_FIELD, expect, LONG_TITLE, test } from './app.mjs';

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Controls that are too small for a thumb, or run off the side with no way to scroll to them. */
function awkwardControls() {
  return [
    ...document.querySelectorAll(
      'button, textarea, input, [role=tab], [role=switch], [role=option]',
    ),
  ]
    .filter((control) => !control.closest('[aria-hidden=true]'))
    .filter((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      const scrollsSideways =
        getComputedStyle(control.parentElement.parentElement).overflowX ===
        'auto';
      return (
        Math.round(Math.min(width, height)) < 44 ||
        (right > innerWidth && !scrollsSideways)
      );
    })
    .map((control) => control.ariaLabel);
}

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [390, 844, 1],
  [1280, 800, 1],
]) {
  const sized = test.extend({ viewport: { width, height }, textScale });
  sized(
    `every screen passes axe at ${width}×${height} with ${100 * textScale}% text`,
    async ({ app, page }) => {
      test.slow();

      async function check(name) {
        await page.mouse.move(0, 0);
        const { violations } = await new AxeBuilder({ page }).analyze();
        expect
          .soft(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
            name,
          )
          .toEqual([]);
        expect.soft(await page.evaluate(awkwardControls), name).toEqual([]);
      }

      await expect(app.button('Start')).toBeVisible();
      await check('empty');
      await app.start(LONG_TITLE);
      await app.switchTo('Reply to landlord', 'Next: the costs table');
      await app.pass(2);
      await expect(app.button('Go back')).toBeVisible();
      await check('nudge');

      await app.press('Switch');
      await page.keyboard.type('wr');
      await page.keyboard.press('ArrowDown');
      await check('Switch sheet');
      await app.press('Cancel');
      await app.press('Later');

      await app.tab('Backlog');
      await app.add('Stretch in 5m');
      await app.add(LONG_TITLE);
      await app.field(BACKLOG_FIELD).fill('Call the bank tomorrow 3pm');
      await app.pass(6);
      await expect(app.button('Dismiss')).toBeVisible();
      await check('Backlog and prompt');
      await app.press('Dismiss');
      await app.field(BACKLOG_FIELD).clear();
      await app.press('Edit Stretch');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Pick a time' })
        .click();
      await check('Task edit');
      await app.press('Delete');
      await check('toast');

      await app.tab('Stats');
      await expect(
        page.getByRole('img', { name: /^Focus rose/ }),
      ).toBeVisible();
      await check('Stats');
      await app.tab('Settings');
      await app.press('Delete all data');
      await check('Settings');
    },
  );
}
