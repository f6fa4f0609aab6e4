import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS } from '../../theme/metrics';
import { Divider } from './Divider';

interface ListCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a card, so that a virtualised list can draw a card a row at a time. */
export function ListCell({
  isFirst,
  isLast,
  children,
}: ListCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  first: {
    // In place of the divider, so that a recycled cell has one height in any position.
    paddingTop: 1,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
