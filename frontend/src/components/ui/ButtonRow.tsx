import { Children, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

/** Fills a row with its buttons, and stacks them when their labels do not fit. */
export function ButtonRow({
  children,
  style,
}: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
