import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';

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
      <Text variant="caption" color="textSecondary">
        {hint}
      </Text>
    </View>
  );
}
