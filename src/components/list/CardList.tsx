import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefObject, useLayoutEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { input } from '../../device/input';
import { LAYOUT } from '../../theme/layout';
import type { Section } from '../../todotxt/views/sections';
import { CardSlice } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { TOAST_ROOM } from '../../ui/ToastBar';
import { useHasPainted } from '../../ui/afterPaint';
import type { ListItem } from './listItems';
import { closeSwipedRow } from './swipedRow';

const ORDER_AFTER_MS = 100;
const SCREENFUL = 30;
// Rows beyond the screen, and spare ones, are all drawn again when the list is rearranged.
const DRAW_AHEAD = Platform.OS === 'web' ? 120 : 250;
const SPARE_ROWS = 3;

/** For a list whose position is followed from outside, and whose rows can arrive above those in view. */
export interface Following<Line> {
  onTopItem(item: ListItem<Line>): void;
}

interface Props<Line> {
  following?: Following<Line>;
  footer?: ReactElement;
  items: readonly ListItem<Line>[];
  header?: ReactElement;
  /** When this changes, the list starts again from its top. */
  arrangement?: unknown;
  renderTitle?(section: Section<Line>): ReactElement;
  renderLine(line: Line, item: ListItem<Line>): ReactElement;
  dividerInset?: number;
  /** Called when rows have been laid out anew. */
  onLaidOut?(): void;
  /** For a list with no controls in it, which a keyboard could not otherwise scroll. */
  readOnly?: boolean;
  ref?: RefObject<FlashListRef<ListItem<Line>> | null>;
}

const keyOf = ({ section, line }: ListItem<{ id: number }>) => `${section.key} ${line?.id}`;
const typeOf = ({ line }: ListItem<unknown>) => (line ? 'line' : 'title');

const plainTitle = ({ title, lines }: Section<unknown>) => (
  <SectionTitle title={title} count={lines.length} />
);

// The first screen is measured in batches, and each batch costs a layout.
const FEW_PASSES = { initialDrawBatchSize: 8 };

// The list must not follow its top row when that is ticked and moves to Completed.
const STAY_PUT = { disabled: true };

/** A virtualised list in which each section is a card. */
export function CardList<Line extends { id: number }>({
  items,
  header,
  footer,
  following,
  arrangement,
  renderTitle = plainTitle,
  renderLine,
  dividerInset,
  onLaidOut,
  readOnly,
  ref,
}: Props<Line>) {
  const ownScroller = useRef<FlashListRef<ListItem<Line>>>(null);
  const scroller = ref ?? ownScroller;
  const painted = useHasPainted();
  const frame = useRef<View>(null);
  const orderTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  useLayoutEffect(() => scroller.current?.scrollToTop({ animated: false }), [scroller, arrangement]);

  const afterLayout = () => {
    onLaidOut?.();
    clearTimeout(orderTimer.current);
    orderTimer.current = setTimeout(
      () => input.afterTap(() => frame.current && input.orderRows(frame.current)),
      ORDER_AFTER_MS,
    );
  };

  const onScroll = () => {
    closeSwipedRow();
    const top = following && items[scroller.current?.getFirstVisibleIndex() ?? 0];
    if (top) following.onTopItem(top);
  };

  const renderItem = ({ item }: { item: ListItem<Line> }) => {
    const { section, line } = item;
    if (!line) return renderTitle(section);
    return (
      <CardSlice
        first={line === section.lines[0]}
        last={line === section.lines.at(-1)}
        dividerInset={dividerInset}
      >
        {renderLine(line, item)}
      </CardSlice>
    );
  };

  return (
    <View ref={frame} style={LAYOUT.fill}>
      <FlashList
        ref={scroller}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        data={painted ? items : items.slice(0, SCREENFUL)}
        renderItem={renderItem}
        keyExtractor={keyOf}
        getItemType={typeOf}
        drawDistance={painted ? DRAW_AHEAD : 0}
        maxItemsInRecyclePool={SPARE_ROWS}
        overrideProps={FEW_PASSES}
        maintainVisibleContentPosition={following ? undefined : STAY_PUT}
        keyboardShouldPersistTaps="handled"
        // In a browser any scroll would count as a drag, the one to a new task included.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        tabIndex={readOnly ? 0 : undefined}
        onScroll={onScroll}
        onCommitLayoutEffect={afterLayout}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 4, paddingBottom: TOAST_ROOM },
});
