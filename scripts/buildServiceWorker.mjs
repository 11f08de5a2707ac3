// Adds a service worker to a web export, so that the app reloads without a connection.
import path from 'node:path';

import { generateSW } from 'workbox-build';

const [exportDirectory] = process.argv.slice(2);

await generateSW({
  globDirectory: exportDirectory,
  globPatterns: ['**/*.{html,js,css,wasm,ttf,png,ico}'],
  // The export keeps the fonts and the SQLite module under assets/node_modules.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
  navigateFallback: '/index.html',
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: path.join(exportDirectory, 'service-worker.js'),
});
