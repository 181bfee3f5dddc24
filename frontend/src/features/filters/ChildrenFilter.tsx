import { CHILD_HIKE_MAX_DISTANCE_KM } from '@vadrouille/domain/places/child-suitability';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';

import { updateFilters, useFiltersStore } from './filtersStore';

export function ChildrenFilter(): ReactElement {
  const { t } = useTranslation('filters');
  const { formatDistance } = useFormatters();
  const withChildren = useFiltersStore((filters) => filters.withChildren);
  return (
    <View>
      <Switch
        label={t('children.label')}
        labelVariant="bodyStrong"
        value={withChildren}
        onValueChange={(value) => updateFilters({ withChildren: value })}
      />
      <Text variant="caption" color="textSecondary">
        {t('children.hint', { distance: formatDistance(CHILD_HIKE_MAX_DISTANCE_KM) })}
      </Text>
    </View>
  );
}
