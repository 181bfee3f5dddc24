import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface FieldProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** The label and error of a form control other than a `TextField`. */
export function Field({ label, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: spacing.xs } });
