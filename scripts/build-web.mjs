import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { expo } from './lib/expo.mjs';
import { writeServiceWorker } from './lib/offline.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);

// The screens download beside the first script, rather than after it.
const SCRIPTS = '/_expo/static/js/web';
const screens = readdirSync(`dist${SCRIPTS}`).find((name) => name.startsWith('mountScreens'));
writeFileSync(
  'dist/index.html',
  readFileSync('dist/index.html', 'utf8').replace('</body>', `<script src="${SCRIPTS}/${screens}" defer></script>$&`),
);

// A page for each address, so that a plain static server needs no rewrite rules.
const paths = JSON.parse(readFileSync('src/navigation/paths.json', 'utf8'));
for (const path of Object.values(paths))
  cpSync('dist/index.html', `dist/${path}/index.html`);

await writeServiceWorker('dist');
