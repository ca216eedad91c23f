import { type ReactElement, type RefObject, useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { Section } from '../../todotxt/views/sections';
import { CardSlice } from '../../ui/Card';
import { SectionTitle } from '../../ui/SectionTitle';
import { TOAST_ROOM } from '../../ui/ToastBar';
import { type Scroller, VirtualList } from '../../ui/VirtualList';
import { Box } from '../../ui/plain';
import { closeSwipedRow } from '../swipe/swipedRow';
import { type ListItem, keyOfItem } from './listItems';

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
  ref?: RefObject<Scroller | null>;
}

const typeOf = ({ line }: ListItem<unknown>) => (line ? 'line' : 'title');

const plainTitle = ({ title, lines }: Section<unknown>) => (
  <SectionTitle title={title} count={lines.length} />
);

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
  const ownScroller = useRef<Scroller>(null);
  const scroller = ref ?? ownScroller;

  // Not for the first one: after a restart, the list may already be on its way to an editor.
  const lastArrangement = useRef(arrangement);
  useLayoutEffect(() => {
    if (arrangement !== lastArrangement.current) scroller.current?.scrollTo(0);
    lastArrangement.current = arrangement;
  }, [scroller, arrangement]);

  const onScroll = () => {
    closeSwipedRow();
    const top = following && items[scroller.current?.firstInView() ?? 0];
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
    <VirtualList
      ref={scroller}
      items={items}
      keyOf={keyOfItem}
      typeOf={typeOf}
      renderItem={renderItem}
      header={<Box style={styles.header}>{header}</Box>}
      footer={<Box style={styles.footer}>{footer}</Box>}
      // Any other list must not follow its top row when that is ticked and moves to Completed.
      followsTopRow={!!following}
      tabIndex={readOnly ? 0 : undefined}
      onScroll={onScroll}
      onLaidOut={onLaidOut}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: 4 },
  footer: { paddingBottom: TOAST_ROOM },
});
