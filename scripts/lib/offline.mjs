import { generateSW } from 'workbox-build';

/** Writes the service worker that holds every file of the build in `folder`. */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    swDest: `${folder}/sw.js`,
    globPatterns: ['**/*'],
    // The default would leave out SQLite's wasm, whose path has node_modules in it.
    globIgnores: ['metadata.json', '*/index.html'],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}\./,
    navigateFallback: '/index.html',
    importScripts: ['/notification-clicks.js'],
    // An open page already has all its code, so it runs on unchanged, and the next launch gets the new build whole.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
