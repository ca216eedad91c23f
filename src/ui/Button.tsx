import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../icons/Icon';
import type { Glyph } from '../icons/glyphs';
import { CONTROL_RADIUS, LAYOUT, TOUCH } from '../theme/layout';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  label: string;
  tone?: Tone;
}

/** The main action of a screen is `solid`; the others are outlined. */
export function Button({
  label,
  tone = 'accent',
  solid,
  icon,
  children,
  style,
  ...props
}: Props & { solid?: boolean; icon?: Glyph; children?: ReactNode }) {
  const { text, card, edge } = usePalette();
  const colors = { backgroundColor: solid ? text : card, borderColor: solid ? text : edge };
  return (
    <Tap aria-label={label} {...props} filled style={[styles.button, colors, style]}>
      {icon && <Icon glyph={icon} tone={tone} size={18} />}
      <Label kind="button" tone={solid ? 'onFill' : tone} style={[LAYOUT.shrink, LAYOUT.centredText]}>
        {label}
      </Label>
      {children}
    </Tap>
  );
}

export function TextButton({ label, tone = 'accent', small, ...props }: Props & { small?: boolean }) {
  return (
    <Tap {...props} style={[styles.bare, styles.worded, props.style]}>
      <Label kind={small ? 'action' : 'button'} tone={tone}>
        {label}
      </Label>
    </Tap>
  );
}

export function IconButton({
  label,
  tone = 'text',
  icon,
  size,
  ...props
}: Props & { icon: Glyph; size?: number }) {
  return (
    <Tap {...props} aria-label={label} tooltip={label} style={[styles.bare, props.style]}>
      <Icon glyph={icon} tone={tone} size={size} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
  },
  bare: {
    minWidth: TOUCH,
    minHeight: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CONTROL_RADIUS,
  },
  worded: { paddingHorizontal: 8 },
});
