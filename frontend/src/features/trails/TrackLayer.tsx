import {
  type DirectionArrow,
  listDirectionArrows,
} from '@vadrouille/domain/navigation/direction-arrows';
import { createIndexedLine } from '@vadrouille/domain/navigation/indexed-line';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { getTrackSegments, type Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MapLine } from '@/components/map/MapLine';
import { MapMarker } from '@/components/map/MapMarker';
import { Pin } from '@/components/map/Pin';
import { Icon } from '@/components/ui/Icon';
import { MAP_COLORS } from '@/theme/mapColors';
import { useTheme } from '@/theme/useTheme';

import { DirectionArrows } from './DirectionArrows';

const PIN_DIAMETER = 26;
const OVERVIEW_ARROW_COUNT = 8;

interface TrackLayerProps {
  trail: Pick<Trail, 'track' | 'isLoop' | 'isApproximate' | 'straightLines'>;
  /** By default, a few are spread over the whole track. */
  arrows?: DirectionArrow[];
}

/** The pieces of an approximate track are in no particular direction. */
function listOverviewArrows(track: Trail['track'], isApproximate: boolean): DirectionArrow[] {
  const segments = getTrackSegments(track);
  if (isApproximate && segments.length > 1) return [];
  const line = createIndexedLine(segments);
  const span = { startM: 0, lengthM: line.lengthM, direction: 1 } as const;
  return listDirectionArrows({ line, isLoop: false }, span, line.lengthM / OVERVIEW_ARROW_COUNT);
}

/** Draws a track with its start, end and direction in the parent `MapView`. */
export function TrackLayer({ trail, arrows }: TrackLayerProps): ReactElement {
  const { t } = useTranslation('trails');
  const { track, isLoop, isApproximate, straightLines } = trail;
  const isDark = useTheme().scheme === 'dark';
  const color = isApproximate && isDark ? MAP_COLORS.dottedTrackOnDark : MAP_COLORS.track;
  const segments = useMemo(
    () => getTrackSegments(track).map((points) => points.map(getCoordinates)),
    [track],
  );
  const straightSegments = useMemo(
    () => straightLines?.map((points) => points.map(getCoordinates)),
    [straightLines],
  );
  const drawnArrows = useMemo(
    () => arrows ?? listOverviewArrows(track, isApproximate),
    [arrows, track, isApproximate],
  );
  const start = segments[0]?.[0];
  const end = segments.at(-1)?.at(-1);
  return (
    <>
      <MapLine segments={segments} color={color} isDashed={isApproximate} />
      {straightSegments && (
        <MapLine segments={straightSegments} color={MAP_COLORS.outline} width={5} isDashed />
      )}
      <DirectionArrows arrows={drawnArrows} />
      {end && !isLoop && (
        <MapMarker coordinates={end} label={t('map.end')}>
          <Pin color={MAP_COLORS.track} diameter={PIN_DIAMETER}>
            <Icon name="sports-score" size={18} tint={MAP_COLORS.outline} />
          </Pin>
        </MapMarker>
      )}
      {start && (
        <MapMarker
          coordinates={start}
          label={t(isLoop ? 'map.startAndEnd' : 'map.start')}
          zIndex={2}
        >
          <Pin color={MAP_COLORS.trackStart} diameter={PIN_DIAMETER}>
            <Icon name="hiking" size={16} tint={MAP_COLORS.outline} />
          </Pin>
        </MapMarker>
      )}
    </>
  );
}
