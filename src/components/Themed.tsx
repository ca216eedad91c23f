import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../data/stored/settings';
import { applySystemColors } from '../device/frame';
import { type Scheme, paletteOf } from '../theme/palette';
import { PaletteContext, usePalette } from '../theme/usePalette';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useSettings(({ colorMode }) => (colorMode === 'system' ? system : colorMode));
}

function SystemColors() {
  const colorMode = useSettings((settings) => settings.colorMode);
  const scheme = useScheme();
  const palette = usePalette();
  useLayoutEffect(() => applySystemColors(colorMode, scheme, palette), [colorMode, scheme, palette]);
  return null;
}

export function Themed({ children }: PropsWithChildren) {
  const theme = useSettings((settings) => settings.theme);
  const scheme = useScheme();
  const palette = useMemo(() => paletteOf(theme, scheme), [theme, scheme]);
  return (
    <PaletteContext value={palette}>
      {/* First, so that a browser has the colours before a list measures itself, and styles the page only once. */}
      <SystemColors />
      {children}
    </PaletteContext>
  );
}
