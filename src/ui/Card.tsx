import { Children, type PropsWithChildren, isValidElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { borderOf, fillOf } from '../theme/colorStyles';
import { CARD_RADIUS, GUTTER, ROW_INSET } from '../theme/layout';
import { usePalette } from '../theme/usePalette';
import { Box } from './plain';

type CardProps = Pick<ViewProps, 'style' | 'children' | 'aria-hidden'>;

interface SliceProps extends CardProps {
  first: boolean;
  last: boolean;
  dividerInset?: number;
}

/** One row's share of a card, so that a virtualised list can draw a card around thousands of rows. */
export function CardSlice({ first, last, dividerInset, style, children, ...props }: SliceProps) {
  const { card, edge, divider } = usePalette();
  return (
    <Box
      {...props}
      style={[styles.slice, first && styles.first, last && styles.last, fillOf(card), borderOf(edge), style]}
    >
      {!first && (
        <Box
          style={[
            styles.divider,
            fillOf(divider),
            dividerInset !== undefined && { marginLeft: dividerInset },
          ]}
        />
      )}
      {children}
    </Box>
  );
}

export const Card = ({ style, ...props }: CardProps) => (
  <CardSlice first last {...props} style={[styles.padded, style]} />
);

/** A card with a divider between its children. */
export function RowCard({ children }: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <CardSlice key={row.key} first={index === 0} last={index === rows.length - 1}>
          {row}
        </CardSlice>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    position: 'relative',
    marginHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    paddingBottom: 1,
    overflow: 'hidden',
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  // The edge takes the padding's place, because FlashList does not notice a change of one pixel.
  last: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  divider: { height: 1, marginLeft: ROW_INSET },
  padded: { paddingTop: 12, paddingBottom: 12, paddingHorizontal: 14, gap: 6 },
});
