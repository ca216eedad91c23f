import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../icons/Icon';
import type { Glyph } from '../icons/glyphs';
import { LAYOUT } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { Label } from './Label';

interface Props extends PropsWithChildren {
  icon: Glyph;
  tone?: 'accent' | 'done' | 'warning';
  title: string;
  text: string;
}

/** Says why there is nothing to show. Its children are what to do next. */
export function EmptyState({ icon, tone = 'accent', title, text, children }: Props) {
  return (
    <ScrollView
      tabIndex={children ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={[styles.disc, LAYOUT.centred, { backgroundColor: usePalette()[`${tone}Tint`] }]}>
        <Icon glyph={icon} tone={tone} size={28} />
      </View>
      <Label kind="lead" role="heading" style={LAYOUT.centredText}>
        {title}
      </Label>
      <Label tone="second" style={[LAYOUT.centredText, styles.text]}>
        {text}
      </Label>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 6, padding: 24 },
  disc: { width: 60, height: 60, borderRadius: 30, marginBottom: 10 },
  text: { maxWidth: 320 },
  actions: { width: '100%', maxWidth: 260, gap: 10, marginTop: 14 },
});
