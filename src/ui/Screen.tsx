import type { PropsWithChildren, ReactNode } from 'react';
import { type GestureResponderEvent, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../device/frame';
import { Icon } from '../icons/Icon';
import { ChevronDownIcon, ChevronLeftIcon } from '../icons/glyphs';
import { CONTROL_RADIUS, GUTTER, LAYOUT, useIsWide } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './Button';
import { Label } from './Label';
import { Tap } from './Tap';
import { TOAST_ROOM, ToastBar } from './ToastBar';
import { useCloseOnBack } from './backButton';
import { useInView } from './inView';

const CRAMPED_BELOW = 440;

interface Props extends PropsWithChildren {
  /** A tab has the tab bar below it. A pane stands beside a tab, and leaves the toast to it. */
  kind?: 'tab' | 'pane' | 'page';
  footer?: ReactNode;
  /** Told whether there is little height left, as on a small phone with its keyboard up. */
  onCramped?(isCramped: boolean): void;
}

export function Screen({ kind = 'page', footer, onCramped, children }: Props) {
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const inView = useInView();
  const safe = {
    paddingTop: insets.top,
    paddingBottom: kind === 'tab' && !wide ? 0 : insets.bottom,
    paddingLeft: wide ? 0 : insets.left,
    paddingRight: insets.right,
  };
  return (
    <AboveKeyboard style={[LAYOUT.fill, { backgroundColor: usePalette().page }]}>
      <View
        role={kind === 'pane' ? 'complementary' : 'main'}
        onLayout={onCramped && (({ nativeEvent }) => onCramped(nativeEvent.layout.height < CRAMPED_BELOW))}
        style={[styles.column, kind === 'page' && styles.page, safe]}
      >
        <View style={LAYOUT.fill}>
          {children}
          {inView && kind !== 'pane' && <ToastBar gap={footer ? 0 : GUTTER} />}
        </View>
        {footer}
      </View>
    </AboveKeyboard>
  );
}

/** `readOnly` is for a page with no controls in it, which a keyboard could not otherwise scroll. */
export const ScreenScroll = ({ readOnly, children }: PropsWithChildren<{ readOnly?: boolean }>) => (
  <ScrollView
    tabIndex={readOnly ? 0 : undefined}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.scrolled}
  >
    {children}
  </ScrollView>
);

export const ScreenActions = ({ children }: PropsWithChildren) => (
  <View style={styles.actions}>{children}</View>
);

interface TitleBarProps extends PropsWithChildren {
  title?: string;
  /** A count or a date. */
  note?: string;
  onBack?(): void;
  /** Makes the title a button that opens a menu. */
  menu?: { label: string; onPress(press: GestureResponderEvent): void };
}

export function TitleBar({ title, note, onBack, menu, children }: TitleBarProps) {
  useCloseOnBack('page', onBack);
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && <IconButton label="Back" icon={ChevronLeftIcon} size={24} onPress={onBack} />}
      {!!title && (
        <View style={styles.titles}>
          <View style={styles.title}>
            <Label kind="title" role="heading" numberOfLines={menu && 1} style={LAYOUT.shrink}>
              {title}
            </Label>
            {menu && <Icon glyph={ChevronDownIcon} size={16} />}
            {menu && <Tap aria-label={menu.label} onPress={menu.onPress} style={styles.menu} />}
          </View>
          <Label kind="titleNote" tone="quiet" style={LAYOUT.shrink}>
            {note}
          </Label>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 1080, alignSelf: 'center' },
  page: { maxWidth: 680 },
  scrolled: { paddingBottom: TOAST_ROOM },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: 12, paddingTop: 8 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 58,
    paddingTop: 12,
    paddingBottom: 2,
    paddingLeft: 16,
    paddingRight: 6,
  },
  title: { flexDirection: 'row', alignItems: 'center', gap: 4, flexShrink: 1 },
  // It lies over the title, which has to stay a heading.
  menu: { position: 'absolute', top: -8, bottom: -8, left: -8, right: -4, borderRadius: CONTROL_RADIUS },
  barWithBack: { paddingLeft: 4 },
  // A note that drops below its title still fits the bar, so nothing moves when a count gets longer.
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
