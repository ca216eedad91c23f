// Pictures every state of the built app: node dev/screenshots.mjs FOLDER [WIDTH] [light|dark] [TEXT_PERCENT]
import { BrowserApp, DESKTOP, SMALL_PHONE, textSize } from '../test/support/browserApp.mjs';
import { tour } from '../test/support/tour.mjs';

const [folder, width = '390', colorScheme = 'light', textPercent = '100'] = process.argv.slice(2);
const SIZES = { 320: SMALL_PHONE, 390: {}, 1280: DESKTOP };

const app = await BrowserApp.launch(
  {},
  { open: false, ...SIZES[width], ...textSize(textPercent), colorScheme, deviceScaleFactor: 2 },
);
let count = 0;
try {
  await tour(app, async (name) => {
    await app.page.mouse.move(0, 0);
    await app.page.waitForTimeout(500);
    await app.page.screenshot({
      path: `${folder}/${String(++count).padStart(2, '0')}-${name}.png`,
      caret: 'initial',
    });
  });
} catch (error) {
  await app.page.screenshot({ path: `${folder}/stuck.png` });
  throw error;
} finally {
  for (const message of app.errors) console.error(message);
  await app.close();
}
