// Playwright drives only its own patched Firefox, so Debian's is driven by Puppeteer, over WebDriver BiDi.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, test } from '@playwright/test';
import { launch } from 'puppeteer-core';

import { findOnPath } from '../scripts/lib/chromium.mjs';

const executablePath =
  process.env.FIREFOX ?? findOnPath(['firefox-esr', 'firefox']);

test('the core job, a restart and a restore work in Firefox', async ({
  baseURL,
}, { outputDir }) => {
  test.slow();
  mkdirSync(outputDir, { recursive: true });
  // Moved into the past, whatever today is.
  const copyPath = resolve(outputDir, 'copy.json');
  writeFileSync(
    copyPath,
    readFileSync('__tests__/fixtures/copy-format-1.json', 'utf8').replaceAll(
      '2027-',
      '2025-',
    ),
  );
  let browser, page;
  async function open() {
    browser = await launch({
      browser: 'firefox',
      executablePath,
      userDataDir: outputDir,
    });
    page = await browser.newPage();
    await page.goto(baseURL);
  }
  const named = (name) => page.locator(`[aria-label="${name}"]`);
  const shows = (words) =>
    expect
      .poll(() => page.evaluate(() => document.body.textContent), {
        timeout: 20_000,
      })
      .toContain(words);
  async function enter(field, text) {
    await named(field).click();
    await page.keyboard.type(`${text}\n`);
  }

  try {
    await open();
    await enter('What are you working on?', 'Draft report');
    await named('Switch').click();
    await enter('What came up?', 'Call');
    await named('Resume Draft report').click();
    await named('Resume Call').wait();

    await browser.close();
    await open();
    await named('Resume Call').wait();
    await shows('Draft report');

    await named('Settings').click();
    await page.evaluate(() => {
      // The system's file dialog cannot be driven, so its input is put in the page to be filled.
      HTMLInputElement.prototype.click = function () {
        document.body.append(this);
      };
    });
    await named('Restore a copy').click();
    await (await page.waitForSelector('input[type=file]')).uploadFile(copyPath);
    await named('Replace').click();
    await shows('Your copy is restored.');
    await named('Paused: Reply to landlord').wait();
  } finally {
    await browser?.close();
  }
});
