import { appendFileSync, cpSync } from 'node:fs';
import { writeServiceWorker } from '../../scripts/service-worker.mjs';
import { expect, expectFile, test } from '../support/browserTest.mjs';

test('an open page shows a reminder once, opens its task on a tap, and sets the badge', async ({
  launch,
}) => {
  const beforeLoad = () => {
    window.shown = [];
    window.Notification = new Proxy(Notification, {
      construct: (Real, args) => window.shown[window.shown.push(new Real(...args)) - 1],
    });
    navigator.setAppBadge = async (count) => (window.badge = count);
  };
  const app = await launch('Call **Sam** due:2030-01-14 rem:12:30\nPast due:2030-01-14\n', {
    permissions: ['notifications'],
    beforeLoad,
  });
  await expect.poll(() => app.page.evaluate(() => window.badge)).toBe(2);
  for (const wait of ['31:00', '31:00']) await app.page.clock.fastForward(wait);
  await expect
    .poll(() => app.page.evaluate(() => window.shown.map(({ title }) => title)))
    .toEqual(['Call Sam']);
  await app.page.evaluate(() => window.shown[0].onclick());
  await expect(app.role('textbox', 'Task text')).toHaveValue('Call **Sam**');
});

test('it can be installed, starts offline, and picks up a new version', async ({ launch }, {
  outputDir: build,
}) => {
  cpSync('dist', build, { recursive: true });
  const app = await launch('a\n', { build, serviceWorkers: 'allow' });
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  expect(await app.devtools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });

  appendFileSync(`${build}/index.html`, '<meta name="next-version">');
  await writeServiceWorker(build);
  await expect(async () => {
    await app.page.reload();
    await expect(app.page.locator('meta[name=next-version]')).toBeAttached({ timeout: 6000 });
  }).toPass();

  app.server.close();
  await app.visit('/settings');
  await app.press('Back');
  await app.add('b');
  await expectFile(app.folder).toBe('a\n2030-01-14 b\n');
});
