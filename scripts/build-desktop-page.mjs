import { readFileSync, writeFileSync } from 'node:fs';

import { expo } from './lib/expo.mjs';

const PAGE = 'desktop/dist/index.html';

expo(['export', '--platform', 'web', '--output-dir', 'desktop/dist'], {
  APP_TARGET: 'desktop',
});

// Tauri sends its own content policy, and the browser's would block its messages.
writeFileSync(
  PAGE,
  readFileSync(PAGE, 'utf8').replace(
    /<meta\s+http-equiv="Content-Security-Policy"[^>]*>/,
    '',
  ),
);
