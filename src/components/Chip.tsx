import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../icons/Icon';
import { type Glyph, TriangleAlertIcon } from '../icons/glyphs';
import { FLAT, LAYOUT } from '../theme/layout';
import { priorityTones } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import type { TokenType } from '../todotxt/line/tokens';
import { Label } from '../ui/Label';

export const TOKEN_TONES = {
  project: { text: 'accent', tint: 'accentTint' },
  context: { text: 'second', tint: 'chip' },
  tag: { text: 'quiet', tint: 'chip' },
} as const;

/** `onPress` is a shortcut for pointers only. A chip is too small to be the one way to anything. */
export function Chip({ text, type, onPress }: { text: string; type: TokenType; onPress?(): void }) {
  const tones = TOKEN_TONES[type];
  return (
    <Label
      kind="chip"
      tone={tones.text}
      numberOfLines={1}
      onPress={onPress}
      style={[styles.chip, { backgroundColor: usePalette()[tones.tint] }]}
    >
      {text}
    </Label>
  );
}

export function IconChip({ text, icon }: { text: string; icon: Glyph }) {
  return (
    <View style={[styles.chip, styles.withIcon, { backgroundColor: usePalette().chip }]}>
      <Icon glyph={icon} size={12} />
      <Label kind="chip" tone="second" style={LAYOUT.shrink}>
        {text}
      </Label>
    </View>
  );
}

export function PriorityBadge({ priority, style }: { priority: string; style?: StyleProp<ViewStyle> }) {
  const tones = priorityTones(priority);
  return (
    <View style={style}>
      <Label
        kind="badge"
        tone={tones.text}
        style={[styles.chip, { backgroundColor: usePalette()[tones.tint] }]}
      >
        {priority}
      </Label>
    </View>
  );
}

export function Warning({ text }: { text: string }) {
  return (
    <View style={styles.withIcon}>
      <Icon glyph={TriangleAlertIcon} tone="warning" size={14} />
      <Label kind="small" tone="warning" style={LAYOUT.shrink}>
        {text}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { flexShrink: 0, maxWidth: '100%', paddingHorizontal: 5, borderRadius: 4, overflow: 'hidden' },
  withIcon: { ...FLAT, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
