/** Draws only the rows that are in view. */
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useRef } from 'react';
import { useHasPainted } from './afterPaint';

interface Span {
  top: number;
  height: number;
}

export interface Scroller {
  /** A row that has not been drawn yet has an estimated place. */
  rowAt(index: number): Span | undefined;
  inView(): Span;
  firstInView(): number;
  scrollTo(top: number): void;
}

export interface VirtualListProps<Item> {
  ref: Ref<Scroller>;
  items: readonly Item[];
  keyOf(item: Item): number;
  /** A phone reuses a row for another item of the same type. */
  typeOf(item: Item): string;
  renderItem(info: { item: Item }): ReactElement;
  header: ReactElement;
  footer: ReactElement;
  /** Keeps the top row where it is when rows come or go above it. */
  followsTopRow: boolean;
  tabIndex?: 0;
  onScroll(): void;
  /** Called when rows have been laid out anew. */
  onLaidOut?(): void;
}

const SCREENFUL = 30;
// Spare rows are all drawn again when the list is rearranged.
const SPARE_ROWS = 3;
const STAY_PUT = { disabled: true };

export function VirtualList<Item>({
  ref,
  items,
  keyOf,
  typeOf,
  header,
  footer,
  followsTopRow,
  onLaidOut,
  ...props
}: VirtualListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  // The list gives every item a place before it draws any.
  const painted = useHasPainted();

  useImperativeHandle(
    ref,
    () => ({
      rowAt(index) {
        const row = list.current?.getLayout(index);
        return row && { top: row.y + list.current!.getFirstItemOffset(), height: row.height };
      },
      inView: () => ({
        top: list.current!.getAbsoluteLastScrollOffset(),
        height: list.current!.getWindowSize().height,
      }),
      firstInView: () => list.current?.getFirstVisibleIndex() ?? 0,
      scrollTo: (offset) => list.current?.scrollToOffset({ offset, animated: false }),
    }),
    [],
  );

  return (
    <FlashList
      {...props}
      ref={list}
      data={painted ? items : items.slice(0, SCREENFUL)}
      keyExtractor={(item) => String(keyOf(item))}
      getItemType={typeOf}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maxItemsInRecyclePool={SPARE_ROWS}
      maintainVisibleContentPosition={followsTopRow ? undefined : STAY_PUT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onCommitLayoutEffect={onLaidOut}
    />
  );
}
