import type { ColorMode, Palette, Scheme } from '../../theme/palette';

export { Fragment as Frame } from 'react';
// The viewport setting in index.html makes the page itself shrink above the keyboard.
export { View as AboveKeyboard } from 'react-native';

/** index.html loads the fonts. */
export async function prepareFrame(): Promise<void> {}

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
