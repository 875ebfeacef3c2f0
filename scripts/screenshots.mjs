// Draws the README's pictures from the production build.
import { chromium } from '@playwright/test';

import { BACKLOG_FIELD, drive, FOCUS_FIELD } from '../e2e/app.mjs';
import { launchOptions } from './lib/chromium.mjs';
import { serve } from './lib/server.mjs';

const { server, url } = await serve(0);
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({
  viewport: { width: 390, height: 844 },
  // A computer would take the jumps in time for sleep.
  userAgent: 'Mobile',
  permissions: ['notifications'],
  reducedMotion: 'reduce',
});
const app = drive(page);

async function shoot(name) {
  await page.mouse.move(0, 0);
  await page.waitForTimeout(1200);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

await page.clock.install({ time: new Date(2027, 0, 6, 14) });
await page.goto(url);
await app.start('Read for 20 minutes');
await app.press('Done');
await app.tab('Backlog');
for (const text of [
  'Book dentist at 4:30',
  'Renew passport on monday',
  'Water the plants',
])
  await app.add(text);
await app.tab('Focus');
await page.clock.fastForward('00:10');
await app.field(FOCUS_FIELD).fill('re');
await shoot('start');

await app.start('Draft report');
await page.clock.fastForward('24:07');
await app.press('Switch');
await app
  .field('Where did you leave off? (optional)')
  .fill('Next: the costs table');
await app.field('What came up?').fill('Reply to landlord');
await shoot('switch');

await app.press('Park and start');
await app.isOn('Reply to landlord');
await page.clock.fastForward('03:12');
await shoot('nudge');

await app.press('Go back');
await app.isOn('Draft report');
await app.tab('Backlog');
await app.field(BACKLOG_FIELD).fill('Call the bank tomorrow 3pm');
await shoot('backlog');

await browser.close();
server.close();
