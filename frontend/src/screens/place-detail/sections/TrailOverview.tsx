import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MovingMarker, type MovingMarkerHandle } from '@/components/map/MovingMarker';
import { Pin } from '@/components/map/Pin';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { DangerChartMarker, DangerMarkers } from '@/features/dangers/DangerMarkers';
import { usePlaceDangers } from '@/features/dangers/dangerQueries';
import { ChartCursor } from '@/features/trails/chart/ChartCursor';
import { ChartMarker } from '@/features/trails/chart/ChartMarker';
import { READOUT_HEIGHT } from '@/features/trails/chart/CursorReadout';
import { ElevationChart } from '@/features/trails/chart/ElevationChart';
import type { Plot } from '@/features/trails/chart/plotGeometry';
import { SlopeLegend } from '@/features/trails/chart/SlopeLegend';
import { TrailSketch } from '@/features/trails/TrailSketch';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MAP_COLORS } from '@/theme/mapColors';
import { radii, spacing } from '@/theme/metrics';

import { PlaceMapPreview } from '../PlaceMapPreview';

interface TrailOverviewProps {
  place: PlaceSummary;
  trail: Trail;
  /** Without it the track is an outline, since the map cannot move far outside France. */
  hasMap: boolean;
}

/** The map above the elevation chart, whose cursor moves a marker along the track. */
export function TrailOverview({ place, trail, hasMap }: TrailOverviewProps): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  const { dangers } = usePlaceDangers(place.id);
  const markerRef = useRef<MovingMarkerHandle>(null);
  const coordinatesRef = useRef<Coordinates>(null);

  const moveMarker = useCallback((coordinates: Coordinates): void => {
    coordinatesRef.current = coordinates;
    markerRef.current?.setCoordinates(coordinates);
  }, []);

  /** The map unmounts while another screen covers it, and the chart keeps its cursor. */
  function attachMarker(marker: MovingMarkerHandle | null): void {
    markerRef.current = marker;
    marker?.setCoordinates(coordinatesRef.current);
  }

  function renderOverlay(plot: Plot): ReactElement {
    return (
      <>
        {trail.highestPoint && (
          <ChartMarker plot={plot} distanceM={trail.highestPoint.distanceM}>
            <View style={styles.highestPoint}>
              <Icon name="terrain" size={12} color="onPrimary" />
            </View>
          </ChartMarker>
        )}
        {dangers.map((danger) => (
          <DangerChartMarker key={danger.id} danger={danger} trail={trail} plot={plot} />
        ))}
        <ChartCursor plot={plot} onMove={moveMarker} />
      </>
    );
  }

  return (
    <Card padded={false} style={styles.card}>
      {!hasMap && <TrailSketch outline={place.trail?.outline ?? ''} style={styles.map} />}
      {hasMap && (
        <PlaceMapPreview place={place} trail={trail} style={styles.map}>
          <DangerMarkers dangers={dangers} />
          <MovingMarker ref={attachMarker} label={t('map.cursor')} zIndex={5}>
            <Pin color={MAP_COLORS.trackCursor} diameter={18} />
          </MovingMarker>
        </PlaceMapPreview>
      )}
      {trail.profile.length > 0 && (
        <View style={styles.chart}>
          <ElevationChart profile={trail.profile} renderOverlay={renderOverlay} />
          <SlopeLegend />
        </View>
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden' },
  map: { height: 220, borderWidth: 0, borderRadius: 0 },
  chart: {
    gap: spacing.md,
    padding: spacing.md,
    paddingTop: READOUT_HEIGHT,
    paddingRight: spacing.lg,
  },
  highestPoint: { padding: spacing.xxs, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
