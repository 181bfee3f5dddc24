import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/ui/SectionHeader';
import { getAreaHref } from '@/features/areas/areaNavigation';
import { useLocale } from '@/i18n/useLocale';
import { MapPreviewFrame } from '@/screens/place-detail/MapPreviewFrame';
import { spacing } from '@/theme/metrics';

import { GuideCards } from './GuideCards';
import { GuideCategoryChips } from './GuideCategoryChips';
import { GuideMap } from './GuideMap';
import { countGuidePlaces, listGuidePlaces } from './guidePlaces';
import { useCategoryParam } from './useAreaGuide';

export function EssentialsSection({ guide }: { guide: AreaGuide }): ReactElement {
  const { t } = useTranslation('area');
  const locale = useLocale();
  const [category] = useCategoryParam();
  const places = useMemo(() => listGuidePlaces(guide, category), [guide, category]);

  function openScreen(name: 'map' | 'places'): void {
    router.push(getAreaHref(guide.area, `/${name}${category ? `?category=${category}` : ''}`));
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={t('essentials')}
        action={{
          label: t('seeAll', { count: countGuidePlaces(guide, category) }),
          onPress: () => openScreen('places'),
        }}
        style={styles.inset}
      />
      <GuideCategoryChips guide={guide} />
      <MapPreviewFrame onOpen={() => openScreen('map')} style={[styles.inset, styles.map]}>
        <GuideMap areaName={guide.area.name[locale]} places={places} isInteractive={false} />
      </MapPreviewFrame>
      <GuideCards places={places} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The rows scroll from one screen edge to the other.
  section: { gap: spacing.sm, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  inset: { marginHorizontal: spacing.lg },
  map: { height: 250 },
});
