import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import type { Glyph } from './glyphs';

interface Props {
  glyph: Glyph;
  tone?: Tone;
  size?: number;
  weight?: number;
}

const UNSQUEEZED = { flexShrink: 0 };

export function Icon({ glyph: Shape, tone = 'second', size = 20, weight = 1.8 }: Props) {
  return <Shape color={usePalette()[tone]} size={size} strokeWidth={weight} style={UNSQUEEZED} aria-hidden />;
}
