import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { SectionHeader } from './SectionHeader';

interface SectionProps extends ComponentProps<typeof SectionHeader> {
  children: ReactNode;
}

export function Section({ children, ...headerProps }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
