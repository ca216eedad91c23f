import { type PropsWithChildren, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GUTTER, TOUCH } from '../theme/layout';

/** One scrolling line of pills. Tapping them leaves the keyboard up. It returns to its start when `rewindOn` changes. */
export function PillStrip({ rewindOn, children }: PropsWithChildren<{ rewindOn?: number }>) {
  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    if (rewindOn) scroller.current?.scrollTo({ x: 0, animated: false });
  }, [rewindOn]);
  return (
    <ScrollView
      ref={scroller}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, minHeight: TOUCH },
  content: { paddingHorizontal: GUTTER - 3 },
});
