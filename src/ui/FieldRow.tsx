import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../icons/Icon';
import type { Glyph } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import type { Tone } from '../theme/palette';
import { textWidth } from '../theme/type';
import { Label } from './Label';
import { Tap, type TapProps } from './Tap';

interface Props extends TapProps {
  icon: Glyph;
  label: string;
  note?: string;
  value?: string;
  valueTone?: Tone;
  /** For the icon and the label. */
  tone?: Tone;
  /** Controls at the right. They drop below the label when there is no room. */
  children?: ReactNode;
}

/** A labelled row of a card or a sheet. With `onPress`, the whole row is its control. */
export function FieldRow({
  icon,
  label,
  note,
  value,
  valueTone = 'second',
  tone,
  style,
  children,
  ...tap
}: Props) {
  const content = (
    <>
      <View style={styles.icon}>
        <Icon glyph={icon} tone={tone} />
      </View>
      <View style={styles.line}>
        <View style={[styles.words, !!note && styles.noted]}>
          <Label kind={tone ? 'task' : 'body'} tone={tone}>
            {label}
          </Label>
          {!!note && (
            <Label kind="chip" tone="quiet">
              {note}
            </Label>
          )}
        </View>
        {!!value && (
          <Label kind="data" tone={valueTone} style={[LAYOUT.shrink, styles.value]}>
            {value}
          </Label>
        )}
        {children}
      </View>
    </>
  );
  return tap.onPress ? (
    <Tap {...tap} style={[styles.row, style]}>
      {content}
    </Tap>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const HEIGHT = 47;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: 14 },
  icon: { height: HEIGHT, justifyContent: 'center' },
  line: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 4,
  },
  words: { flexShrink: 1, minHeight: HEIGHT, paddingVertical: 4, justifyContent: 'center' },
  noted: { flexGrow: 1, flexBasis: textWidth(120), paddingVertical: 7 },
  value: { paddingVertical: 4 },
});
