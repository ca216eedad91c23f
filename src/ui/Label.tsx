import { Text, type TextProps } from 'react-native';
import type { Tone } from '../theme/palette';
import { TYPE, type TextKind } from '../theme/type';
import { usePalette } from '../theme/usePalette';

interface Props extends TextProps {
  kind?: TextKind;
  tone?: Tone;
}

export function Label({ kind = 'body', tone = 'text', style, ...props }: Props) {
  return <Text {...props} style={[TYPE[kind], { color: usePalette()[tone] }, style]} />;
}
