import axe from 'axe-core';
import { DESKTOP, PHONE } from '../support/browserApp.mjs';
import { expect, test } from '../support/browserTest.mjs';
import { tour } from '../support/tour.mjs';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function violationsOn(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(
    async (runOnly) => (await window.axe.run({ runOnly, resultTypes: ['violations'] })).violations,
    WCAG_22_AA,
  );
}

for (const [device, colorScheme] of [
  [PHONE, 'light'],
  [PHONE, 'dark'],
  [DESKTOP, 'light'],
  [DESKTOP, 'dark'],
]) {
  test(`every state at ${device.viewport.width} wide, ${colorScheme}, passes axe and asks nothing of another origin`, async ({
    launch,
  }) => {
    test.slow();
    const app = await launch({}, { ...device, colorScheme, open: false });
    const origins = new Set();
    app.context.on('request', (request) => origins.add(new URL(request.url()).origin));
    await app.page.reload();

    const faults = [];
    await tour(app, async (state) => {
      await app.page.waitForTimeout(400);
      for (const { id, nodes } of await violationsOn(app.page))
        faults.push(`${state}: ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
    });
    expect(faults).toEqual([]);
    expect([...origins]).toEqual([app.server.origin]);
  });
}
