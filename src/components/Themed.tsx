import { type PropsWithChildren, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useSettings } from '../data/stored/settings';
import { applySystemColors } from '../device/frame';
import { type Scheme, paletteOf } from '../theme/palette';
import { PaletteContext } from '../theme/usePalette';

export function useScheme(): Scheme {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return useSettings(({ colorMode }) => (colorMode === 'system' ? system : colorMode));
}

export function Themed({ children }: PropsWithChildren) {
  const theme = useSettings((settings) => settings.theme);
  const colorMode = useSettings((settings) => settings.colorMode);
  const scheme = useScheme();
  const palette = useMemo(() => paletteOf(theme, scheme), [theme, scheme]);
  useLayoutEffect(() => applySystemColors(colorMode, scheme, palette), [colorMode, scheme, palette]);
  return <PaletteContext value={palette}>{children}</PaletteContext>;
}
