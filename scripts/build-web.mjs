import { cpSync, readFileSync } from 'node:fs';

import { expo } from './lib/expo.mjs';
import { writeServiceWorker } from './lib/offline.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);

// A page for each address, so that a plain static server needs no rewrite rules.
const paths = JSON.parse(readFileSync('src/navigation/paths.json', 'utf8'));
for (const path of Object.values(paths))
  cpSync('dist/index.html', `dist/${path}/index.html`);

await writeServiceWorker('dist');
