import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';

/** Two buttons side by side. They stack when their labels do not fit on one line. */
export function ButtonRow({ children }: PropsWithChildren): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: {
    flexGrow: 1,
    minWidth: '49.9%',
    maxWidth: '100%',
    padding: SPACING.xs,
  },
});
