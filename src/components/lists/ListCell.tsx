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
      {children}
      {!isFirst && (
        <View style={styles.divider}>
          <Divider />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  cell: { overflow: 'hidden', backgroundColor: colors.surface },
  // Takes no height, so a recycled cell measures the same in any position.
  divider: { position: 'absolute', top: 0, left: 0, right: 0 },
  first: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
