import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../icons/Icon';
import { type Glyph, XIcon } from '../icons/glyphs';
import { textWidth } from '../theme/type';
import { usePalette } from '../theme/usePalette';
import { IconButton, TextButton } from './Button';
import { Label } from './Label';
import type { Action } from './SectionTitle';
import { shieldTaps } from './underTheFinger';

export interface BannerProps {
  tone: 'accent' | 'warning' | 'danger';
  icon: Glyph;
  text: string;
  action?: Action;
  onDismiss?(): void;
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, icon, text, action, onDismiss, style }: BannerProps) {
  // Either button can take the banner away, and move up what lies below it.
  const shielded = (onPress: () => void) => () => {
    onPress();
    shieldTaps();
  };
  return (
    <View
      role={tone === 'accent' ? 'status' : 'alert'}
      style={[styles.banner, { backgroundColor: usePalette()[`${tone}Tint`] }, style]}
    >
      <Icon glyph={icon} tone={tone} />
      <View style={styles.message}>
        <Label kind="small" tone={tone} style={styles.text}>
          {text}
        </Label>
        {action && <TextButton small tone={tone} {...action} onPress={shielded(action.onPress)} />}
      </View>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon={XIcon}
          size={16}
          tone={tone}
          onPress={shielded(onDismiss)}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14, paddingRight: 6 },
  message: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', marginLeft: 4 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: textWidth(130), paddingVertical: 10, paddingLeft: 8 },
  dismiss: { marginRight: -6 },
});
