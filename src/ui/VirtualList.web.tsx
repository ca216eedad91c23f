/**
 * FlashList places each row itself, which in a browser takes several renders and layouts for every change. Here the
 * rows in view follow one another on the page, so they are right at once, and in order for the keyboard and a screen reader.
 */
import {
  type Range,
  defaultRangeExtractor,
  observeElementRect,
  useVirtualizer,
} from '@tanstack/react-virtual';
import {
  type KeyboardEvent,
  memo,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import { Dimensions } from 'react-native';
import { input } from '../device/input';
import type { VirtualListProps } from './VirtualList';

const USUAL_ROW_HEIGHT = 66;
/** What a screen's bars usually take from the window. */
const USUAL_BARS_HEIGHT = 230;
// At the top, one row beyond the screen gives the Tab key somewhere to go. A moving list needs more.
const ROWS_AHEAD = { atTop: 1, scrolled: 4 };

function Row<Item>({ item, renderItem }: { item: Item } & Pick<VirtualListProps<Item>, 'renderItem'>) {
  return renderItem({ item });
}

const SteadyRow = memo(Row) as typeof Row;

export function VirtualList<Item>({
  ref,
  items,
  keyOf,
  renderItem,
  header,
  footer,
  followsTopRow,
  tabIndex,
  onScroll,
  onLaidOut,
}: VirtualListProps<Item>) {
  const frame = useRef<HTMLDivElement>(null);
  const [isScrolled, setIsScrolled] = useState(false);
  const [, setHeight] = useState(0);

  // The header and the footer are the first and the last row, so an item's row is one past its index.
  const getItemKey = useCallback(
    (row: number) => (row === 0 ? 'header' : row > items.length ? 'footer' : keyOf(items[row - 1]!)),
    [items, keyOf],
  );

  // The row that last had the focus stays drawn. Otherwise scrolling would take the focus from an editor, and
  // what was typed next would run as shortcuts.
  const [focusedKey, setFocusedKey] = useState<unknown>();
  const rangeExtractor = useMemo(() => {
    const kept = focusedKey === undefined ? 0 : items.findIndex((item) => keyOf(item) === focusedKey) + 1;
    return (range: Range) => {
      const near = defaultRangeExtractor(range);
      return kept && !near.includes(kept) ? [...near, kept].sort((one, other) => one - other) : near;
    };
  }, [items, keyOf, focusedKey]);

  // eslint-disable-next-line react-hooks/incompatible-library -- Nothing memoised is given the virtualizer.
  const list = useVirtualizer({
    count: items.length + 2,
    getItemKey,
    rangeExtractor,
    getScrollElement: () => frame.current,
    estimateSize: (row) => (row ? USUAL_ROW_HEIGHT : 0),
    initialRect: {
      width: 0,
      height: Math.max(USUAL_ROW_HEIGHT, Dimensions.get('window').height - USUAL_BARS_HEIGHT),
    },
    overscan: isScrolled ? ROWS_AHEAD.scrolled : ROWS_AHEAD.atTop,
    // Anchoring to the end is how the library follows a row. With this threshold it never clings to the end itself.
    anchorTo: followsTopRow ? 'end' : 'start',
    scrollEndThreshold: -1,
    // A new height counts as a new layout, even when the same rows are in view.
    observeElementRect: (instance, report) =>
      observeElementRect(instance, (rect) => {
        report(rect);
        setHeight(rect.height);
      }),
  });

  useImperativeHandle(
    ref,
    () => ({
      rowAt(index) {
        const row = list.measurementsCache[index + 1];
        return row && { top: row.start, height: row.size };
      },
      inView: () => ({ top: list.scrollOffset ?? 0, height: list.scrollRect?.height ?? 0 }),
      firstInView: () =>
        Math.max(0, (list.getVirtualItemForOffset((frame.current?.scrollTop ?? 0) + 1)?.index ?? 0) - 1),
      scrollTo: (top) => list.scrollToOffset(top),
    }),
    [list],
  );
  useLayoutEffect(() => onLaidOut?.());

  // The browser's own Home and End stop short, once the rows on the way have been measured.
  const onKeyDown = (event: KeyboardEvent) => {
    if ((event.key !== 'Home' && event.key !== 'End') || input.isTyping()) return;
    event.preventDefault();
    list.scrollToIndex(event.key === 'Home' ? 0 : items.length + 1);
  };

  const rows = list.getVirtualItems();
  return (
    <div
      ref={frame}
      className="list"
      tabIndex={tabIndex}
      onKeyDown={onKeyDown}
      onScroll={({ currentTarget }) => {
        setIsScrolled(currentTarget.scrollTop > 0);
        onScroll();
      }}
    >
      <div style={{ display: 'flow-root', minHeight: list.getTotalSize() }}>
        {rows.map(({ key, index, start }, place) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={index}
            className="box"
            // The margin stands for the rows before it that are not drawn.
            style={{ marginTop: start - (rows[place - 1]?.end ?? 0) || undefined }}
            onFocus={() => setFocusedKey(key)}
          >
            {key === 'header' ? (
              header
            ) : key === 'footer' ? (
              footer
            ) : (
              <SteadyRow item={items[index - 1]!} renderItem={renderItem} />
            )}
          </div>
        ))}
      </div>
    </div>
  );
}
