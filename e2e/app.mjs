import { test as base, expect } from '@playwright/test';

export { expect };

export const FOCUS_FIELD = 'What are you working on?';
export const BACKLOG_FIELD = 'Add something for later';
export const LONG_TITLE =
  'Write up the notes from the planning meeting and send them round to everybody who could not make it, with all the slides';

const START = new Date('2027-01-06T14:00:00Z');
export const minutesAgo = (minutes) =>
  new Date(START - minutes * 60_000).toISOString();

/** A task as a saved copy holds it. */
export const storedTask = (title, fields) => ({
  id: crypto.randomUUID(),
  title,
  status: 'backlog',
  source: 'typed',
  accumulatedMs: 0,
  createdAt: minutesAgo(20_000),
  ...fields,
});
export const parkedTask = (title, minutes, fields) =>
  storedTask(title, {
    status: 'parked',
    parkedAt: minutesAgo(minutes),
    ...fields,
  });

/** Headless Chromium has no notification centre, so notifications land in a list. */
function recordNotifications(permission) {
  window.notifications = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () =>
      (window.Notification.permission = 'denied');
    constructor(title, { body }) {
      Object.assign(this, { title, body, isOpen: true });
      window.notifications.push(this);
    }
    close() {
      this.isOpen = false;
    }
  };
}

/** The app as a user sees it. */
export function drive(page) {
  const button = (name) => page.getByRole('button', { name, exact: true });
  const field = (name) => page.getByRole('textbox', { name, exact: true });
  const heading = (name) => page.getByRole('heading', { name, exact: true });
  const isOn = (title) => expect(heading(title)).toBeVisible();

  async function enter(name, text) {
    await field(name).fill(text);
    await field(name).press('Enter');
  }

  async function pickCopy(records) {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      button('Restore a copy').click(),
    ]);
    const copy = {
      format: 1,
      sessions: [],
      switches: [],
      settings: {},
      ...records,
    };
    await chooser.setFiles({
      name: 'copy.json',
      mimeType: 'application/json',
      buffer: Buffer.from(JSON.stringify(copy)),
    });
  }

  async function chooseCopy(records) {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await pickCopy(records);
  }

  return {
    button,
    field,
    heading,
    isOn,
    timer: page.getByRole('timer'),
    tab: (name) => page.getByRole('tab', { name }).click(),
    press: (name) => button(name).click(),
    add: (text) => enter(BACKLOG_FIELD, text),
    async start(title) {
      await enter(FOCUS_FIELD, title);
      await isOn(title);
    },
    async switchTo(title, note) {
      await button('Switch').click();
      if (note) await field('Where did you leave off? (optional)').fill(note);
      await enter('What came up?', title);
      await isOn(title);
    },
    pickCopy,
    /** Leaves the restore waiting for Replace. */
    chooseCopy,
    async restore(records) {
      await chooseCopy(records);
      await button('Replace').click();
      await expect(page.getByText(/^Your copy is restored/)).toBeVisible();
      await page.reload();
      await page.getByRole('tab', { name: 'Focus' }).click();
    },
    setHidden: (isHidden) =>
      page.evaluate((value) => {
        Object.defineProperty(document, 'visibilityState', {
          value: value ? 'hidden' : 'visible',
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      }, isHidden),
    notifications: () =>
      page.evaluate(() =>
        window.notifications.map(({ title, body, isOpen }) => ({
          title,
          body,
          isOpen,
        })),
      ),
  };
}

/** Every test also checks that the page threw nothing and asked no other origin for anything. */
export const test = base.extend({
  permission: ['granted', { option: true }],
  textScale: [1, { option: true }],

  async app({ page, context, baseURL, permission, textScale }, run) {
    const surprises = [];
    page.on('pageerror', (error) => surprises.push(error.message));
    context.on(
      'request',
      (request) =>
        request.url().includes(baseURL) || surprises.push(request.url()),
    );
    await context.addInitScript(recordNotifications, permission);
    await page.clock.install({ time: START });
    const devtools = await context.newCDPSession(page);
    await devtools.send('Page.enable');
    await devtools.send('Page.setFontSizes', {
      fontSizes: { standard: 16 * textScale },
    });
    await page.goto('/');

    // Pausing jumps as sleep does. The clock then runs on, since the app needs its timers.
    async function pass(minutes) {
      await page.clock.pauseAt(
        (await page.evaluate(() => Date.now())) + minutes * 60_000,
      );
      await page.clock.resume();
    }

    await run({ ...drive(page), pass });
    expect(surprises).toEqual([]);
  },
});
