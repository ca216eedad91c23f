import { Fragment } from 'react';
import { type StyleProp, StyleSheet, Text, type TextStyle, View } from 'react-native';
import { LAYOUT } from '../../theme/layout';
import { UNSEEN } from '../../theme/palette';
import { usePalette } from '../../theme/usePalette';
import type { TextRange } from '../../todotxt/line/tokens';

// A longer text may have scrolled in its field, and the marks would be in the wrong place.
const LONGEST_MARKED = 180;

interface Props {
  text: string;
  ranges: readonly TextRange[];
  /** The field's own text style and padding. */
  style: StyleProp<TextStyle>;
}

/** Tints some words of a text field. A field has one colour, so this is an unseen copy of its text laid over it. */
export function MarkedWords({ text, ranges, style }: Props) {
  const { accent } = usePalette();
  if (text.length > LONGEST_MARKED) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, LAYOUT.untouchable]}>
      <Text style={[style, styles.copy]}>
        {ranges.map(({ start, end }, index) => (
          <Fragment key={start}>
            {text.slice(ranges[index - 1]?.end ?? 0, start)}
            <Text testID="marked-words" style={[styles.mark, { backgroundColor: `${accent}2E` }]}>
              {text.slice(start, end)}
            </Text>
          </Fragment>
        ))}
        {text.slice(ranges.at(-1)?.end)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  copy: { paddingVertical: 11, color: UNSEEN },
  mark: { borderRadius: 4 },
});
