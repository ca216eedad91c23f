import { Path, Rect, Svg } from 'react-native-svg';
import { paletteOf } from '../theme/palette';
import { usePalette } from '../theme/usePalette';

const light = paletteOf('cobalt', 'light');
const dark = paletteOf('cobalt', 'dark');

export function Mark({ size }: { size: number }) {
  const onDark = usePalette().page === dark.page;
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 56 56"
      fill="none"
      strokeWidth={4.5}
      strokeLinecap="round"
      aria-hidden
    >
      <Rect width={56} height={56} rx={14} fill={onDark ? dark.chip : light.text} />
      <Path d="M12 22l6 6l10-12" stroke={dark.accent} strokeLinejoin="round" />
      <Path d="M34 24H44M13 39H44" stroke={light.page} />
    </Svg>
  );
}
