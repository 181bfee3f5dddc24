import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface FilterSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

/** A titled group of chips in the filter sheet. */
export function FilterSection({ title, hint, children }: FilterSectionProps): ReactElement {
  return (
    <View role="group" aria-label={title} style={styles.section}>
      <Text variant="bodyStrong">{title}</Text>
      {hint !== undefined && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs, paddingTop: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
