import { FONT_FILES } from '../../theme/fonts';
import type { ColorMode, Palette, Scheme } from '../../theme/palette';

export { Fragment as Frame } from 'react';
// The viewport setting in index.html makes the page itself shrink above the keyboard.
export { View as AboveKeyboard } from 'react-native';

/** Nothing waits for the fonts, but those that arrive during the first read spare a second layout. */
export async function prepareFrame(): Promise<void> {
  for (const [family, url] of Object.entries(FONT_FILES)) {
    const face = new FontFace(family, `url(${url})`, { display: 'swap' });
    document.fonts.add(face);
    if (!family.includes('Italic')) face.load().catch(() => {});
  }
}

const REGISTER_AFTER_MS = 3000;

export function hideSplash(): void {
  if (__DEV__) return;
  setTimeout(
    () => navigator.serviceWorker?.register('/service-worker.js').catch(() => {}),
    REGISTER_AFTER_MS,
  );
}

export function applySystemColors(colorMode: ColorMode, _scheme: Scheme, { page, accent }: Palette): void {
  // index.html colours the page by this attribute.
  document.documentElement.dataset.mode = colorMode;
  document.documentElement.style.setProperty('--accent', accent);
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', page);
}

export const reloadApp = () => location.reload();
