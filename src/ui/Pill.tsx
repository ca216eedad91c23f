import { StyleSheet } from 'react-native';
import { Icon } from '../icons/Icon';
import type { Glyph } from '../icons/glyphs';
import { borderOf, fillOf } from '../theme/colorStyles';
import { LAYOUT, TOUCH } from '../theme/layout';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';
import { Box } from './plain';

interface Props extends TapProps {
  label: string;
  chosen?: boolean;
  /** For a label that is data, such as a project. */
  mono?: boolean;
  icon?: Glyph;
  /** Colours of its own, in place of the card's and the accent. */
  tones?: { text: Tone; tint: Tone };
  /** Drawn as something on offer, and not yet applied. */
  dashed?: boolean;
}

export function Pill({ label, chosen, mono, icon, tones, dashed, style, ...props }: Props) {
  const palette = usePalette();
  const tone = chosen ? 'onFill' : dashed ? 'accent' : (tones?.text ?? (mono ? 'second' : 'text'));
  const fill = chosen ? (tones?.text ?? 'accent') : tones?.tint;
  const colors = [fillOf(palette[fill ?? 'card']), borderOf(palette[fill ?? (dashed ? 'accent' : 'edge')])];
  return (
    <Tap {...props} filled style={[styles.target, style]}>
      <Box style={[styles.pill, dashed && styles.dashed, colors]}>
        {icon && <Icon glyph={icon} tone={tone} size={14} />}
        <Label
          kind={mono ? 'due' : 'choice'}
          tone={tone}
          numberOfLines={dashed ? undefined : 1}
          style={LAYOUT.shrink}
        >
          {label}
        </Label>
      </Box>
    </Tap>
  );
}

interface ChoicesProps<Value> {
  label: string;
  options: readonly (readonly [Value, string])[];
  value: Value | undefined;
  onChoose(value: Value, ...press: Parameters<NonNullable<TapProps['onPress']>>): void;
  /** Lays them out as a grid. */
  columns?: number;
}

/** One choice among several. */
export function Choices<Value>({ label, options, value, onChoose, columns }: ChoicesProps<Value>) {
  return (
    <Box role="radiogroup" aria-label={label} style={LAYOUT.pills}>
      {options.map(([option, name]) => (
        <Pill
          key={name}
          role="radio"
          aria-checked={option === value}
          chosen={option === value}
          label={name}

          onPress={(press) => onChoose(option, press)}
          style={!!columns && { minWidth: `${Math.floor(10_000 / columns) / 100}%` }}
        />
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    maxWidth: '100%',
    paddingHorizontal: 3,
    justifyContent: 'center',
    borderRadius: 8,
  },
  dashed: { borderStyle: 'dashed' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    minHeight: 33,
    minWidth: TOUCH - 6,
    paddingHorizontal: 9,
    borderWidth: 1,
    borderRadius: 8,
  },
});
