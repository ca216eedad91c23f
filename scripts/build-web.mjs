// Writes the production web app to dist/, with the service worker that lets it start offline.
import { execSync } from 'node:child_process';
import { writeServiceWorker } from './service-worker.mjs';

execSync('npx expo export --platform web', {
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await writeServiceWorker('dist');
