import { generateSW } from 'workbox-build';

export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,css,woff2,ico}', 'manifest.json', 'icon-192.png'],
    swDest: `${folder}/service-worker.js`,
    importScripts: ['reminder-taps.js', 'shares.js'],
    navigateFallback: '/index.html',
    inlineWorkboxRuntime: true,
    sourcemap: false,
    // A new version takes over at once, and shows at the next launch.
    skipWaiting: true,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
  });
  if (warnings.length) throw new Error(warnings.join('\n'));
}
