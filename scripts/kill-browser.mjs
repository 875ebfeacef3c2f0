// Kills Chromium during a burst of switches, 50 times, and checks that all it had shown was stored.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';

import { createProfile } from '../bench/profile.mjs';
import { drive } from '../e2e/app.mjs';
import { serve } from './lib/server.mjs';
import { assertSound } from './lib/soundness.mjs';

const KILLS = 50;

/** In the page: goes back and forth as fast as each switch is drawn, and reports each one. */
function burst() {
  let last;
  const step = () => {
    const resume = document.querySelector('[aria-label^="Resume"]');
    if (!resume || resume.ariaLabel === last) return;
    if (last) console.debug('switched');
    last = resume.ariaLabel;
    resume.click();
  };
  new MutationObserver(step).observe(document, {
    subtree: true,
    childList: true,
  });
  step();
}

/** In the page: the database file, without the header that expo-sqlite's storage puts before it. */
async function databaseBytes() {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite');
  for await (const handle of pool.values()) {
    const file = await handle.getFile();
    if ((await file.slice(0, 10).text()) === '/tasks.db\0')
      return new Uint8Array(await file.slice(4096).arrayBuffer());
  }
}

const { server, url } = await serve(0);
const profile = createProfile();
const copy = join(profile.folder, 'copy.db');
let stored = 0;
let shown = 0;

for (let round = 0; round <= KILLS; round++) {
  const { context, page } = await profile.open();
  await page.goto(url);
  if (round === 0) {
    await drive(page).start('First');
    await drive(page).switchTo('Second');
    await drive(page).press('Resume First');
    await drive(page).isOn('First');
  }
  await page.getByRole('timer').waitFor();
  const firstShown = await page.locator('h2').first().textContent();
  // Stats reads the database, so by now SQLite has rolled back any half-made write.
  await drive(page).tab('Stats');
  await page.getByLabel(/^Interruptions: \d/).waitFor();
  await drive(page).tab('Focus');

  writeFileSync(copy, await page.evaluate(databaseBytes));
  const database = new sqlite.Database(copy);
  assertSound((statement) => database.all(statement));
  const { switches, tasks, current } = database.get(
    `SELECT count(*) AS switches, (SELECT count(*) FROM tasks) AS tasks,
      (SELECT title FROM tasks WHERE status = 'active') AS current FROM switches`,
  );
  database.close();
  assert.equal(tasks, 2);
  assert.equal(firstShown, current, 'the first paint was stale');
  assert.ok(
    switches >= stored + shown,
    `${stored + shown} switches were shown, but ${switches} stored`,
  );
  [stored, shown] = [switches, 0];

  if (round === KILLS) {
    await context.close();
    break;
  }
  const browser = await context.browser().newBrowserCDPSession();
  const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
  page.on('console', () => shown++);
  await page.evaluate(burst);
  await page.waitForTimeout(200 + Math.random() * 500);
  const closed = once(context, 'close');
  // The process that writes goes first, so that it has no time to finish.
  const isWriter = ({ type }) => Number(type === 'renderer');
  for (const { id } of processInfo.sort((a, b) => isWriter(b) - isWriter(a))) {
    try {
      process.kill(id, 'SIGKILL');
    } catch {
      // It had already gone.
    }
  }
  await closed;
}

console.log(`${KILLS} kills, ${stored} switches, nothing lost.`);
profile.remove();
server.close();
