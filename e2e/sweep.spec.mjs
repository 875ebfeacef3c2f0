import {
  expect,
  LONG_TITLE,
  minutesAgo,
  parkedTask,
  storedTask,
  test,
} from './app.mjs';

test.use({ contextOptions: { reducedMotion: 'reduce' }, permission: 'denied' });

const SIZES = [
  [320, 400],
  [320, 568],
  [375, 553],
  [390, 844],
  [667, 375],
  [768, 1024],
  [900, 500],
  [1440, 900],
];
const TITLES = {
  short: 'Call',
  long: LONG_TITLE.slice(0, 116),
  unbroken: 'W'.repeat(116),
  ideographs: '報告書😀'.repeat(29),
  rightToLeft: 'לכתוב דוח על הפגישה '.repeat(5).trim(),
};

/** Runs in the page. Names what is cut off, on top of something else, or cannot be brought under a finger. */
function layoutFaults() {
  const root = document.querySelector('dialog') ?? document.body;
  const name = (node) => (node.ariaLabel ?? node.textContent).slice(0, 24);
  const ancestors = (node) =>
    node.parentElement
      ? [node.parentElement, ...ancestors(node.parentElement)]
      : [];
  const faults = [];

  function shownPart(node) {
    const box = node.getBoundingClientRect().toJSON();
    for (const parent of ancestors(node)) {
      if (getComputedStyle(parent).overflowY === 'visible') continue;
      const frame = parent.getBoundingClientRect();
      for (const side of ['left', 'top'])
        box[side] = Math.max(box[side], frame[side]);
      for (const side of ['right', 'bottom'])
        box[side] = Math.min(box[side], frame[side]);
      if (parent === root) break;
    }
    return box;
  }

  const controls = [
    ...root.querySelectorAll(
      'button, textarea, input, [role=tab], [role=switch]',
    ),
  ].filter((node) => !node.closest('[aria-hidden=true]'));
  const texts = [...root.querySelectorAll('[dir]')].filter(
    (node) =>
      node.textContent &&
      node.offsetWidth > 1 &&
      !node.parentElement.closest('[dir]'),
  );
  const things = [...new Set([...controls, ...texts])].map((node) => [
    node,
    shownPart(node),
  ]);

  for (const [index, [node, box]] of things.entries()) {
    const { left, right } = node.getBoundingClientRect();
    const scrollsSideways = ancestors(node).some(
      (parent) => getComputedStyle(parent).overflowX === 'auto',
    );
    if (!scrollsSideways && (left < -1 || right > innerWidth + 1))
      faults.push(`off the side: ${name(node)}`);
    const isMeantToEnd = getComputedStyle(node).textOverflow === 'ellipsis';
    if (
      texts.includes(node) &&
      !isMeantToEnd &&
      node.scrollWidth > node.clientWidth + 1
    )
      faults.push(`clipped: ${name(node)}`);
    for (const [other, next] of things.slice(index + 1)) {
      const overlap = Math.min(
        Math.min(box.right, next.right) - Math.max(box.left, next.left),
        Math.min(box.bottom, next.bottom) - Math.max(box.top, next.top),
      );
      if (overlap > 2 && !node.contains(other) && !other.contains(node))
        faults.push(`overlap: ${name(node)} / ${name(other)}`);
    }
  }

  for (const control of controls) {
    control.scrollIntoView({ block: 'center', inline: 'center' });
    const { left, right, top, bottom } = shownPart(control);
    if (
      bottom - top < 40 ||
      !control.contains(
        document.elementFromPoint((left + right) / 2, (top + bottom) / 2),
      )
    )
      faults.push(`out of reach: ${name(control)}`);
  }
  for (const node of root.querySelectorAll('div')) node.scrollTo(0, 0);
  return faults;
}

for (const textScale of [1, 1.5, 2]) {
  for (const [kind, title] of Object.entries(TITLES)) {
    test.extend({ textScale })(
      `${kind} titles fit every window at ${100 * textScale}% text`,
      async ({ app, page }) => {
        test.slow();
        async function sweep(screen) {
          for (const [width, height] of SIZES) {
            await page.setViewportSize({ width, height });
            await page.waitForTimeout(60);
            await expect
              .configure({ soft: true })
              .poll(() => page.evaluate(layoutFaults), {
                message: `${screen} at ${width}×${height}`,
                timeout: 2000,
              })
              .toEqual([]);
          }
        }

        await app.restore({
          tasks: [
            storedTask(title, { status: 'paused', note: title }),
            parkedTask(`1 ${title}`, 5, { note: title }),
            parkedTask(`2 ${title}`, 12_000),
            storedTask(`3 ${title}`, { dueAt: minutesAgo(30) }),
            storedTask(`4 ${title}`),
          ],
        });
        await app.press('Continue');
        await sweep('Focus');
        await app.press('Switch');
        await sweep('Switch');
        await app.press('Cancel');
        await page.getByRole('button', { name: /^Fix the time/ }).click();
        await app.press('Started 1 hour earlier');
        await sweep('Fix the time');
        await app.press('Save');
        for (const tab of ['Backlog', 'Stats', 'Settings']) {
          await app.tab(tab);
          await sweep(tab);
        }
      },
    );
  }
}
