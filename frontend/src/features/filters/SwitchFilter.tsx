import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

import { updateFilters, useFiltersStore } from './filtersStore';

interface SwitchFilterProps {
  filterName: 'withChildren' | 'lesserKnown';
  label: string;
  hint: string;
}

export function SwitchFilter({ filterName, label, hint }: SwitchFilterProps): ReactElement {
  const isEnabled = useFiltersStore((filters) => filters[filterName]);
  return (
    <View>
      <Switch
        label={label}
        labelVariant="bodyStrong"
        value={isEnabled}
        onValueChange={(value) => updateFilters({ [filterName]: value })}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

// The hint overlaps the empty margin of the switch's touch target.
const styles = StyleSheet.create({ hint: { marginTop: -spacing.xs, marginBottom: spacing.xs } });
