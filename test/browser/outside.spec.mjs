// The ways in from outside: addresses, the share sheet, and reminders.
import { expect, expectFile, test } from '../support/browserTest.mjs';

const INSTALLED = { serviceWorkers: 'allow', permissions: ['notifications'] };

async function serviceWorkerOf(app) {
  await app.page.clock.fastForward(5000);
  await app.page.waitForFunction(() => navigator.serviceWorker.controller);
  return app.context.serviceWorkers()[0];
}

const titlesShown = (worker) =>
  worker.evaluate(async () => (await self.registration.getNotifications()).map(({ title }) => title).sort());

test('an address fills the add field below a draft, once, and writes nothing', async ({ launch }) => {
  const app = await launch('a\n');
  const field = app.role('textbox', 'Add a task');
  await field.fill('Half');
  await app.visit('/add#text=Buy%20milk%20%2BShop');
  await expect(field).toBeFocused();
  expect(app.page.url()).not.toContain('milk');
  await app.page.reload();
  await expect(field).toHaveValue('Half\nBuy milk +Shop');
  expect(app.folder.text()).toBe('a\n');

  const { shortcuts } = await app.page.evaluate(() =>
    fetch('/manifest.json').then((answer) => answer.json()),
  );
  for (const { name, url } of shortcuts) {
    await app.visit(url);
    await (url === '/add' ? expect(field).toBeFocused() : expect(app.role('heading', name)).toBeVisible());
  }
});

test('a share reaches the add field with no server, and a long one is refused', async ({ launch }) => {
  const app = await launch('a\n', INSTALLED);
  await serviceWorkerOf(app);
  const share = (fields) =>
    app.page.evaluate(async (shared) => {
      const { params, ...target } = (await (await fetch('/manifest.json')).json()).share_target;
      const form = Object.assign(document.body.appendChild(document.createElement('form')), target);
      for (const [name, value] of Object.entries(shared))
        form.append(Object.assign(document.createElement('input'), { name: params[name], value }));
      form.submit();
    }, fields);
  app.server.close();

  await share({ title: 'A page', url: 'https://example.com/a' });
  await app.press('Add');
  await expectFile(app.folder).toBe('a\n2030-01-14 [A page](https://example.com/a)\n');
  await share({ text: 'long '.repeat(500_000) });
  await expect(app.text('up to 10,000 characters')).toBeVisible();
});

test('a reminder’s buttons act once, say when its task has changed, and go with their task', async ({
  launch,
}) => {
  const due = 'due:2030-01-14 rem:12:01';
  const app = await launch(
    ['Done', 'Later', 'Changed', 'Ticked', 'Stopped'].map((title) => `${title} ${due}\n`).join(''),
    INSTALLED,
  );
  const worker = await serviceWorkerOf(app);
  await app.page.clock.pauseAt('2030-01-14T12:00:59.800Z');
  await app.box('Stopped').dispatchEvent('click');
  await app.page.clock.resume();
  await expect.poll(() => titlesShown(worker)).toEqual(['Changed', 'Done', 'Later', 'Ticked']);
  await worker.evaluate(async () => void (self.shown = await self.registration.getNotifications()));
  const tap = (...choice) =>
    worker.evaluate(([title, action]) => {
      const event = new self.NotificationEvent('notificationclick', {
        notification: self.shown.find((each) => each.title === title),
        action,
      });
      // Only the browser's own events may keep a worker alive.
      self.dispatchEvent(Object.assign(event, { waitUntil() {} }));
    }, choice);

  app.folder.put(app.folder.text().replace('Changed', 'Reworded'));
  await app.box('Reworded').waitFor();
  await tap('Changed', 'done');
  await expect(app.text('Changed has since changed')).toBeVisible();
  for (const choice of [
    ['Done', 'done'],
    ['Later', 'tomorrow'],
    ['Later', 'tomorrow'],
  ])
    await tap(...choice);
  await app.box('Ticked').click();
  await expectFile(app.folder).toBe(
    `x 2030-01-14 Done ${due}\nLater due:2030-01-15 rem:12:01\nReworded ${due}\nx 2030-01-14 Ticked ${due}\nx 2030-01-14 Stopped ${due}\n`,
  );
  await expect.poll(() => titlesShown(worker)).toEqual([]);
  await app.visit('/changes');
  await expect(app.text('from a reminder')).toHaveCount(2);
});

test('more reminders than the page holds at once all fire', async ({ launch }) => {
  const lines = Array.from(
    { length: 70 },
    (_, number) => `Task ${number} due:2030-01-14 rem:${number < 64 ? 13 : 14}:00\n`,
  );
  const beforeLoad = () => {
    window.shown = 0;
    window.Notification = new Proxy(Notification, { construct: () => ({ count: ++window.shown }) });
  };
  const app = await launch(lines.join(''), { permissions: ['notifications'], beforeLoad });
  await app.box('Task 0').waitFor();
  await app.page.waitForTimeout(1500);
  for (const count of [64, 70]) {
    await app.page.clock.fastForward('01:00:00');
    await expect.poll(() => app.page.evaluate(() => window.shown)).toBe(count);
  }
});
