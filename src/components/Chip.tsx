import { Platform, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon } from '../icons/Icon';
import { type Glyph, TriangleAlertIcon } from '../icons/glyphs';
import { fillOf } from '../theme/colorStyles';
import { LAYOUT } from '../theme/layout';
import { priorityTones } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import type { TokenType } from '../todotxt/line/tokens';
import { Label } from '../ui/Label';
import { Box } from '../ui/plain';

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
      style={[styles.chip, fillOf(usePalette()[tones.tint])]}
    >
      {text}
    </Label>
  );
}

export function IconChip({ text, icon }: { text: string; icon: Glyph }) {
  return (
    <Box style={[styles.chip, styles.withIcon, fillOf(usePalette().chip)]}>
      <Icon glyph={icon} size={12} />
      <Label kind="chip" tone="second" style={LAYOUT.shrink}>
        {text}
      </Label>
    </Box>
  );
}

export function PriorityBadge({ priority, style }: { priority: string; style?: StyleProp<ViewStyle> }) {
  const tones = priorityTones(priority);
  return (
    <Box style={style}>
      <Label kind="badge" tone={tones.text} style={[styles.chip, fillOf(usePalette()[tones.tint])]}>
        {priority}
      </Label>
    </Box>
  );
}

export function Warning({ text }: { text: string }) {
  return (
    <Box style={styles.withIcon}>
      <Icon glyph={TriangleAlertIcon} tone="warning" size={14} />
      <Label kind="small" tone="warning" style={LAYOUT.shrink}>
        {text}
      </Label>
    </Box>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 0,
    maxWidth: '100%',
    paddingHorizontal: 5,
    borderRadius: 4,
    // In a browser, hidden overflow makes a scroller, which would keep a swipe from its row.
    ...Platform.select({ native: { overflow: 'hidden' } }),
  },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
