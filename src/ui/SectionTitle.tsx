import { StyleSheet, View } from 'react-native';
import { Icon } from '../icons/Icon';
import { ChevronDownIcon, ChevronRightIcon } from '../icons/glyphs';
import { fillOf } from '../theme/colorStyles';
import { LAYOUT, TOUCH } from '../theme/layout';
import type { Tone } from '../theme/palette';
import { usePalette } from '../theme/usePalette';
import { TextButton } from './Button';
import { Label } from './Label';
import { Tap } from './Tap';

export interface Action {
  label: string;
  'aria-label'?: string;
  onPress(): void;
}

interface Props {
  title: string;
  count?: number;
  tone?: Tone;
  folded?: boolean;
  onFold?(): void;
  action?: Action;
}

export function SectionTitle({ title, count, tone = 'quiet', folded, onFold, action }: Props) {
  const { edge } = usePalette();
  const isName = /^[+@]/.test(title);
  const content = (
    <>
      <Label kind={isName ? 'due' : 'section'} tone={tone} numberOfLines={2} style={LAYOUT.shrink}>
        {title}
      </Label>
      {count !== undefined && <Label kind="section" tone="quiet" style={styles.count}>{`· ${count}`}</Label>}
      <View style={[styles.hairline, fillOf(edge)]} />
      {onFold && <Icon glyph={folded ? ChevronRightIcon : ChevronDownIcon} tone="quiet" size={16} />}
    </>
  );
  return (
    <View style={styles.bar}>
      {onFold ? (
        <Tap aria-label={`${title}, ${count}`} aria-expanded={!folded} onPress={onFold} style={styles.title}>
          {content}
        </Tap>
      ) : (
        <View accessible role="heading" style={styles.title}>
          {content}
        </View>
      )}
      {action && <TextButton small {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: 10 },
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: TOUCH,
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  count: { flexShrink: 0 },
  hairline: { flex: 1, height: 1 },
});
