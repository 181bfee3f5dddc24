import { keepPreviousData, skipToken } from '@tanstack/react-query';
import { TRAIL_ENDPOINTS } from '@vadrouille/domain/api/trails';
import {
  type Coordinates,
  METERS_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '@vadrouille/domain/geo/coordinates';
import { computeWorldSize } from '@vadrouille/domain/map/mercator';
import { locateOnTrack } from '@vadrouille/domain/trails/locate-on-track';
import { getCoordinates, measureTrack } from '@vadrouille/domain/trails/track';
import type { TrailLine } from '@vadrouille/domain/trails/trail-lines';
import { type ReactElement, useMemo, useState } from 'react';

import { MapLine } from '@/components/map/MapLine';
import type { MapViewport } from '@/components/map/mapTypes';
import { buildPlaceQueryParams } from '@/features/filters/placeQueryParams';
import type { ResolvedSearch } from '@/features/filters/resolveSearch';
import { includesHikes } from '@/features/filters/filtersStore';
import { useApiQuery } from '@/services/api/useApiQuery';
import { MAP_COLORS } from '@/theme/mapColors';

import { buildViewportParams } from './mapQueries';

/** Farther out, a day's walk is smaller than its pin. */
const MIN_LINE_ZOOM = 11;

/** Half a touch target, in points. */
const PRESS_RADIUS = 22;
/** Lines within this many points of the nearest share its path. */
const OVERLAP_TOLERANCE = 3;

const NO_HIKES: TrailLine[] = [];

interface TrailLayer {
  lines: ReactElement;
  /** The hikes at the last press. Several often share a path. */
  pressedHikes: TrailLine[] | undefined;
  /** A press away from every line clears `pressedHikes`. */
  handlePress: (position: Coordinates) => void;
}

/** Neither map library gives a thin line a thumb's target, so the press is matched here. */
function listPressedHikes(hikes: TrailLine[], position: Coordinates, zoom: number): TrailLine[] {
  const metersPerPoint =
    (360 * METERS_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE)) /
    computeWorldSize(zoom);
  const offsets = hikes.map(
    ({ line }) => locateOnTrack(measureTrack(line), position).offsetM / metersPerPoint,
  );
  const maxOffset = Math.min(PRESS_RADIUS, Math.min(...offsets) + OVERLAP_TOLERANCE);
  return hikes.filter((_, index) => offsets[index]! <= maxOffset);
}

function listSegments(hikes: readonly TrailLine[]): Coordinates[][] {
  return hikes.flatMap(({ line }) => line.map((points) => points.map(getCoordinates)));
}

/** Draws the hikes in view that match `search`, and emphasises that of `focusedPlaceId`. */
export function useTrailLayer(
  search: ResolvedSearch,
  viewport: MapViewport | undefined,
  { focusedPlaceId, isEnabled }: { focusedPlaceId: string | undefined; isEnabled: boolean },
): TrailLayer {
  const { sort, ...filterParams } = buildPlaceQueryParams(search);
  const view = viewport && buildViewportParams(viewport);
  const isVisible =
    view !== undefined && view.zoom >= MIN_LINE_ZOOM && includesHikes(search.categories);
  const { data } = useApiQuery(TRAIL_ENDPOINTS.listTrailLines, {
    query: isVisible ? { ...filterParams, bbox: view.bbox } : skipToken,
    enabled: isEnabled,
    placeholderData: keepPreviousData,
  });
  const hikes = (isVisible && data?.items) || NO_HIKES;
  const [pressedIds, setPressedIds] = useState<string[]>([]);

  const pressedHikes = useMemo(
    () => hikes.filter(({ id }) => pressedIds.includes(id)),
    [hikes, pressedIds],
  );
  const [preciseSegments, approximateSegments] = useMemo(
    () => [
      listSegments(hikes.filter(({ trail }) => !trail?.isApproximate)),
      listSegments(hikes.filter(({ trail }) => trail?.isApproximate)),
    ],
    [hikes],
  );
  const focusedSegments = useMemo(
    () => listSegments(hikes.filter(({ id }) => id === focusedPlaceId)),
    [hikes, focusedPlaceId],
  );

  return {
    lines: (
      <>
        <MapLine segments={approximateSegments} color={MAP_COLORS.track} width={3} isDashed />
        <MapLine segments={preciseSegments} color={MAP_COLORS.track} width={2} />
        <MapLine segments={focusedSegments} color={MAP_COLORS.route} width={5} />
      </>
    ),
    pressedHikes: pressedHikes.length > 0 ? pressedHikes : undefined,
    handlePress: (position) =>
      setPressedIds(
        listPressedHikes(hikes, position, viewport?.camera.zoom ?? 0).map(({ id }) => id),
      ),
  };
}
