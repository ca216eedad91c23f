import { Platform, type TextProps } from 'react-native';
import { inkOf } from '../theme/colorStyles';
import type { Tone } from '../theme/palette';
import { TYPE, type TextKind, growthLimitOf } from '../theme/type';
import { usePalette } from '../theme/usePalette';
import { Words } from './plain';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
}

/** A browser has to be told to read right-to-left text as such. */
export const OWN_DIRECTION = Platform.select({ web: { dir: 'auto' } });

export function Label({ kind = 'body', tone = 'text', style, ...props }: Props) {
  return (
    <Words
      maxFontSizeMultiplier={growthLimitOf(kind)}
      {...props}
      {...OWN_DIRECTION}
      style={[TYPE[kind], inkOf(usePalette()[tone]), style]}
    />
  );
}
