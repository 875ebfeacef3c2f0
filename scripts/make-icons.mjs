// Draws the PNG icons from assets/icon.svg. `tauri icon` makes the Windows .ico from desktop/icons/icon.png.
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';

import { launchOptions } from './lib/chromium.mjs';

const BARE = '#ground { display: none } #mark { transform-origin: center }';
const ROUNDED = '#ground { rx: 224px }';
const ICONS = [
  ['assets/icon.png', 1024, ''],
  ['assets/mark.png', 1024, `${BARE} #mark { scale: 0.72 }`],
  [
    'assets/notification-icon.png',
    96,
    `${BARE} #mark { scale: 1.3 } #mark * { stroke: white }`,
  ],
  ['public/icon-192.png', 192, ''],
  ['public/icon-512.png', 512, ''],
  ['desktop/icons/icon.png', 512, ROUNDED],
  ['desktop/icons/128x128.png', 128, ROUNDED],
  [
    'desktop/icons/tray.png',
    44,
    `${BARE} #mark { scale: 1.3 } #mark * { stroke: #8B5CF6 }`,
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
