// Draws every picture in assets/ and public/. Run it with `node dev/make-icons.mjs`.
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { chromium } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';
import { findChromium } from '../scripts/chromium.mjs';

const { paletteOf } = requireTypeScript('../src/theme/palette.ts', import.meta.url);
const light = paletteOf('cobalt', 'light');
const dark = paletteOf('cobalt', 'dark');

/** The mark on a square of 56, scaled about its centre. */
const mark = ({ tick = dark.accent, lines = light.page, scale = 1 } = {}) => `
  <g transform="translate(28 28) scale(${scale}) translate(-28 -28)"
     fill="none" stroke-width="4.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M12 22 l6 6 l10 -12" stroke="${tick}" />
    <path d="M34 24 H44 M13 39 H44" stroke="${lines}" />
  </g>`;
const silhouette = (scale) => mark({ tick: 'white', lines: 'white', scale });
const ground = (fill, radius = 0) => `<rect width="56" height="56" rx="${radius}" fill="${fill}" />`;
const tile = (fill = light.text) => ground(fill, 14) + mark();
const square = (size, body) => ({ width: size, height: size, viewBox: '0 0 56 56', body });

// Each system cuts its own shape from a full square, so the mark shrinks to what that shape keeps.
const IOS_SCALE = 0.9;
const MASKABLE_SCALE = 0.78;
const ADAPTIVE_SCALE = 0.54;

/** Android's widget picker shows a fixed picture. */
function widgetPreview() {
  const rows = [
    ['Send the meter reading', '3 days ago', light.ring, light.danger],
    ['Pay rent', 'Yesterday', light.danger, light.danger],
    ['Call the plumber', '14:00', light.warningRing, light.accent],
    ['Take out the recycling', 'Today', light.ring, light.accent],
    ['Book the dentist', '', light.danger, light.accent],
  ].map(
    ([title, label, ring, labelColor], index) => `
      <g transform="translate(0 ${48 + index * 24})">
        <circle cx="22.5" r="5.75" fill="none" stroke="${ring}" stroke-width="1.5" />
        <text x="37" y="4.5" style="font: 13px SansMedium" fill="${light.text}">${title}</text>
        <text x="304" y="4" style="font: 11px Mono" text-anchor="end" fill="${labelColor}">${label}</text>
      </g>`,
  );
  const body = `
    <rect width="320" height="170" rx="22" fill="${light.card}" />
    <text x="16" y="27.5" style="font: 15px SansBold" fill="${light.text}">Today</text>
    <text x="68" y="27" style="font: 12px Mono" fill="${light.quiet}">5</text>
    <text x="276" y="26" style="font: 11px Mono" text-anchor="end" fill="${light.danger}">2 overdue</text>
    <path d="M292 22 h12 M298 16 v12" stroke="${light.accent}" stroke-width="1.7" stroke-linecap="round" />
    ${rows.join('')}`;
  return { width: 640, height: 340, viewBox: '0 0 320 170', body };
}

const PICTURES = {
  'assets/icon.png': square(1024, ground(light.text) + mark({ scale: IOS_SCALE })),
  // iOS lays its own backdrop behind the dark icon, and colours the tinted one by brightness.
  'assets/icon-dark.png': square(1024, mark({ scale: IOS_SCALE })),
  'assets/icon-tinted.png': square(
    1024,
    ground('black') + mark({ tick: 'white', lines: 'silver', scale: IOS_SCALE }),
  ),
  'assets/icon-development.png': square(
    1024,
    ground(paletteOf('ember', 'light').accent) + silhouette(IOS_SCALE),
  ),
  'assets/adaptive-foreground.png': square(432, mark({ scale: ADAPTIVE_SCALE })),
  'assets/adaptive-monochrome.png': square(432, silhouette(ADAPTIVE_SCALE)),
  'assets/notification.png': square(96, silhouette(1.3)),
  'assets/splash.png': square(384, tile()),
  'assets/splash-dark.png': square(384, tile(dark.chip)),
  'assets/favicon.png': square(48, tile()),
  'assets/widget-preview.png': widgetPreview(),
  'public/icon-192.png': square(192, tile()),
  'public/icon-512.png': square(512, tile()),
  'public/icon-maskable-512.png': square(512, ground(light.text) + mark({ scale: MASKABLE_SCALE })),
  'public/apple-touch-icon.png': square(180, ground(light.text) + mark({ scale: IOS_SCALE })),
};

const fontFaces = Object.entries({
  SansMedium: 'ibm-plex-sans/500Medium/IBMPlexSans_500Medium',
  SansBold: 'ibm-plex-sans/700Bold/IBMPlexSans_700Bold',
  Mono: 'ibm-plex-mono/400Regular/IBMPlexMono_400Regular',
}).map(([family, file]) => {
  const data = readFileSync(new URL(import.meta.resolve(`@expo-google-fonts/${file}.ttf`)), 'base64');
  return `@font-face { font-family: ${family}; src: url(data:font/ttf;base64,${data}) }`;
});

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const [file, { width, height, viewBox, body }] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width, height });
    await page.setContent(`
      <style>${fontFaces.join('')} body { margin: 0 } svg { display: block }</style>
      <svg width="${width}" height="${height}" viewBox="${viewBox}">${body}</svg>`);
    await page.evaluate('document.fonts.ready');
    await page.screenshot({
      path: fileURLToPath(new URL(`../${file}`, import.meta.url)),
      omitBackground: true,
    });
  }
} finally {
  await browser.close();
}
