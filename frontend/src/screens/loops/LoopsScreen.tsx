import { skipToken } from '@tanstack/react-query';
import { LOOP_ENDPOINTS } from '@vadrouille/domain/api/loops';
import { formatPointQuery, pointQuerySchema } from '@vadrouille/domain/geo/geo-query';
import type { Loop } from '@vadrouille/domain/routing/loop';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import type { MapHandle } from '@/components/map/mapTypes';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useUserLocation } from '@/features/location/useUserLocation';
import { createPointTarget, createTrackTarget } from '@/features/walks/plannedWalk';
import { PlanningMap } from '@/features/walks/PlanningMap';
import { useApiQuery } from '@/services/api/useApiQuery';
import { usePreferences } from '@/services/preferences';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { MAP_COLORS } from '@/theme/mapColors';
import { contentColumn, spacing } from '@/theme/metrics';

import { CatalogueLoops } from './CatalogueLoops';
import { LoopLayer } from './LoopLayer';
import { LoopResults } from './LoopResults';
import { parseTarget } from './loopTarget';
import { LoopTargetPicker } from './LoopTargetPicker';
import { SaveLoopButton } from './SaveLoopButton';

/** The start is the parameter `from`, or else the user's position. */
export function LoopsScreen(): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'walks']);
  const params = useLocalSearchParams<{ from?: string; kind?: string; value?: string }>();
  const target = parseTarget(params, usePreferences().units);
  const { coordinates: position } = useUserLocation();
  const pickedStart = pointQuerySchema.safeParse(params.from).data;
  const start = pickedStart ?? position;
  const query = useApiQuery(LOOP_ENDPOINTS.listLoops, {
    query: start ? { from: formatPointQuery(start), [target.kind]: target.value } : skipToken,
  });
  const loops = query.data?.items;
  const [choice, setChoice] = useState<Loop>();
  const selectedLoop = loops?.find((loop) => loop === choice) ?? loops?.[0];

  const mapRef = useRef<MapHandle>(null);
  const showResults = useEffectEvent(() => {
    const lines = loops?.map(({ geometry }) => geometry.coordinates) ?? [];
    if (lines.length > 0) mapRef.current?.moveCamera(createTrackTarget(lines));
    else if (position && !pickedStart) mapRef.current?.moveCamera({ center: position, zoom: 13 });
  });
  useEffect(() => showResults(), [loops, position]);

  const title = t('walks:create.loop.label');
  return (
    <Screen
      fullWidth
      title={title}
      header={<ScreenHeader hasBackButton title={title} parentHref={WALKS_HREF} />}
      footer={<SaveLoopButton loop={selectedLoop} />}
    >
      <PlanningMap
        mapRef={mapRef}
        label={t('loops.mapLabel')}
        initialTarget={start ? createPointTarget(start) : undefined}
        onPick={(point) => router.setParams({ from: formatPointQuery(point) })}
        onLocate={() => router.setParams({ from: undefined })}
        style={styles.map}
      >
        {loops && selectedLoop && <LoopLayer loops={loops} selectedLoop={selectedLoop} />}
        {start && !selectedLoop && (
          <MapMarker coordinates={start} label={t('start')} zIndex={2}>
            <Pin color={MAP_COLORS.trackStart} diameter={26}>
              <Icon name="hiking" size={16} tint={MAP_COLORS.outline} />
            </Pin>
          </MapMarker>
        )}
      </PlanningMap>
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant={start ? 'caption' : 'bodyStrong'} color={start ? 'textSecondary' : 'text'}>
          {t(start ? 'loops.changeStart' : 'loops.chooseStart')}
        </Text>
        <LoopTargetPicker {...target} />
        {start && <CatalogueLoops start={start} target={target} />}
        {start && (
          <Section title={t('loops.generated')}>
            <LoopResults
              query={query}
              selectedIndex={selectedLoop ? loops!.indexOf(selectedLoop) : 0}
              onSelect={(index) => setChoice(loops?.[index])}
            />
          </Section>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '42%', minHeight: 210 },
  content: {
    ...contentColumn,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
