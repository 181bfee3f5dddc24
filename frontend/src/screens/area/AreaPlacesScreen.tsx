import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { type AreaGuide, TOWN_GUIDE_RADIUS_KM } from '@vadrouille/domain/areas/area-guide';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getAreaHref } from '@/features/areas/areaNavigation';
import { PlaceCard } from '@/features/places/PlaceCard';
import { useLocale } from '@/i18n/useLocale';
import { usePagedQuery } from '@/services/api/usePagedQuery';
import { spacing } from '@/theme/metrics';

import { GuideCategoryChips } from './GuideCategoryChips';
import { GuideFallback } from './GuideFallback';
import { countGuidePlaces } from './guidePlaces';
import { useAreaGuide, useCategoryParam } from './useAreaGuide';

function LoadedPlacesScreen({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation('area');
  const { area, town } = guide;
  const name = area.name[useLocale()];
  const [category] = useCategoryParam();
  const filter = town
    ? { near: formatPointQuery(town), radiusKm: TOWN_GUIDE_RADIUS_KM }
    : { area: area.id };
  const query = usePagedQuery(PLACE_ENDPOINTS.searchPlaces, {
    query: { ...filter, category, sort: 'popularity' },
  });
  const subtitle = t('placeCount', { count: countGuidePlaces(guide, category) });
  return (
    <Screen
      title={name}
      edges={['top', 'bottom']}
      header={
        <ScreenHeader
          hasBackButton
          title={name}
          subtitle={subtitle}
          parentHref={getAreaHref(area)}
        />
      }
    >
      <View style={styles.chips}>
        <GuideCategoryChips guide={guide} />
      </View>
      <PagedList
        key={category}
        query={query}
        renderItem={(place) => <PlaceCard place={place} />}
        emptyState={
          <EmptyState icon="search-off" title={t('empty.title')} message={t('empty.message')} />
        }
      />
    </Screen>
  );
}

export function AreaPlacesScreen(): ReactElement {
  const query = useAreaGuide();
  return query.data ? <LoadedPlacesScreen guide={query.data} /> : <GuideFallback query={query} />;
}

const styles = StyleSheet.create({ chips: { paddingBottom: spacing.sm } });
