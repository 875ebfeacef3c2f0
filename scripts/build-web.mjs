import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

import { expo } from './lib/expo.mjs';
import { writeServiceWorker } from './lib/offline.mjs';

expo(['export', '--platform', 'web', '--output-dir', 'dist']);

// The later scripts download beside the first. Nothing then waits for them, and no deploy can take them from an open page.
const SCRIPTS = '/_expo/static/js/web';
const tags = readdirSync(`dist${SCRIPTS}`)
  .filter((name) => !/^(?:index|worker)-/.test(name))
  .map((name) => `<script src="${SCRIPTS}/${name}" defer></script>`);
const page = readFileSync('dist/index.html', 'utf8');
writeFileSync('dist/index.html', page.replace('</body>', `${tags.join('')}$&`));

// A page for each address, so that a plain static server needs no rewrite rules.
const paths = JSON.parse(readFileSync('src/navigation/paths.json', 'utf8'));
for (const path of Object.values(paths))
  cpSync('dist/index.html', `dist/${path}/index.html`);

await writeServiceWorker('dist');
