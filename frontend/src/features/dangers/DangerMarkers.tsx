import type { Danger } from '@vadrouille/domain/dangers/danger';
import { locateOnTrail } from '@vadrouille/domain/dangers/danger-location';
import { DANGER_TRAIL_RADIUS_M } from '@vadrouille/domain/dangers/limits';
import type { Trail } from '@vadrouille/domain/trails/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { ChartMarker } from '@/features/trails/chart/ChartMarker';
import type { Plot } from '@/features/trails/chart/plotGeometry';
import { MAP_COLORS } from '@/theme/mapColors';

import { useDangerTitle } from './dangerText';

function DangerPin({ diameter }: { diameter: number }): ReactElement {
  return (
    <Pin color={MAP_COLORS.danger} diameter={diameter}>
      <Icon name="warning" size={diameter / 2 + 1} tint={MAP_COLORS.outline} />
    </Pin>
  );
}

interface DangerMarkersProps {
  dangers: readonly Danger[];
  onPress?: (dangerId: string) => void;
}

/** Draws `dangers` in the parent `MapView`. */
export function DangerMarkers({ dangers, onPress }: DangerMarkersProps): ReactElement[] {
  const { t } = useTranslation('dangers');
  return dangers.map((danger) => (
    <MapMarker
      key={danger.id}
      coordinates={danger}
      label={t('marker', { type: t(`types.${danger.type}`) })}
      zIndex={3}
      onPress={onPress && (() => onPress(danger.id))}
    >
      <DangerPin diameter={30} />
    </MapMarker>
  ));
}

interface DangerChartMarkerProps {
  danger: Danger;
  trail: Trail;
  plot: Plot;
  /** True when `plot` starts at the end of `trail`. */
  isReversed?: boolean;
}

export function DangerChartMarker({
  danger,
  trail,
  plot,
  isReversed = false,
}: DangerChartMarkerProps): ReactElement | null {
  const title = useDangerTitle(danger, trail);
  const { distanceM, offsetM } = locateOnTrail(trail, danger);
  if (offsetM > DANGER_TRAIL_RADIUS_M) return null;
  return (
    <ChartMarker plot={plot} distanceM={isReversed ? plot.lengthM - distanceM : distanceM}>
      <View accessible role="img" aria-label={title}>
        <DangerPin diameter={24} />
      </View>
    </ChartMarker>
  );
}
