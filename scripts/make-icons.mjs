// Draws every icon from assets/icon.svg.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

import { launchOptions } from './lib/chromium.mjs';

const BARE = '#ground { display: none } #mark { transform-origin: center }';
const ICONS = [
  ['assets/icon.png', 1024, ''],
  ['assets/mark.png', 1024, `${BARE} #mark { scale: 0.72 }`],
  [
    'assets/notification-icon.png',
    96,
    `${BARE} #mark { scale: 1.3 } #mark * { stroke: white }`,
  ],
];

const browser = await chromium.launch(launchOptions);
for (const [path, side, css] of ICONS) {
  const page = await browser.newPage({
    viewport: { width: side, height: side },
  });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${css}</style>${readFileSync('assets/icon.svg')}`,
  );
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();
