import { type PropsWithChildren, type ReactNode, createContext, useContext, useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from '../device/frame';
import { input } from '../device/input';
import { ChevronLeftIcon } from '../icons/glyphs';
import { LAYOUT, useIsWide } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { IconButton } from './Button';
import { Label } from './Label';
import { TOAST_ROOM, ToastBar } from './ToastBar';

/** False for a screen that is mounted behind another. */
export const InViewContext = createContext(true);

export const useInView = () => useContext(InViewContext);

interface Props extends PropsWithChildren {
  /** A tab has the tab bar below it. A pane stands beside a tab, and leaves the toast to it. */
  kind?: 'tab' | 'pane' | 'page';
  footer?: ReactNode;
}

export function Screen({ kind = 'page', footer, children }: Props) {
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
        style={[styles.column, kind === 'page' && styles.page, safe]}
      >
        <View style={LAYOUT.fill}>
          {children}
          {inView && kind !== 'pane' && <ToastBar />}
        </View>
        {footer}
      </View>
    </AboveKeyboard>
  );
}

export const ScreenScroll = ({ children }: PropsWithChildren) => (
  <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scrolled}>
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
}

export function TitleBar({ title, note, onBack, children }: TitleBarProps) {
  const inView = useInView();
  useEffect(() => (inView && onBack ? input.onKeys({ Escape: onBack }) : undefined), [inView, onBack]);
  return (
    <View style={[styles.bar, onBack && styles.barWithBack]}>
      {onBack && <IconButton label="Back" icon={ChevronLeftIcon} size={24} onPress={onBack} />}
      {!!title && (
        <View style={styles.titles}>
          <Label kind="title" role="heading" style={LAYOUT.shrink}>
            {title}
          </Label>
          <Label kind="data" tone="quiet">
            {note}
          </Label>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: 900, alignSelf: 'center' },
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
  barWithBack: { paddingLeft: 4 },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
});
