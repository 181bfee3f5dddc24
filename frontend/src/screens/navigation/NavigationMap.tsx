import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { MapHandle } from '@/components/map/mapTypes';
import { MapView } from '@/components/map/MapView';
import { UserPositionMarker } from '@/components/map/UserPositionMarker';
import { DangerMarkers } from '@/features/dangers/DangerMarkers';
import { RouteLayer } from '@/features/directions/RouteLayer';
import type { Guidance } from '@/features/navigation/session/guidance';
import { computeTrackBounds } from '@/features/trails/trackBounds';

import { FollowedTrackLayer } from './FollowedTrackLayer';

const FOLLOW_ZOOMS = { car: 16, walk: 17, trail: 16 };
/** The usual interval between two fixes. */
const FOLLOW_DURATION_MS = 1000;
/** Bounds of the top inset, as shares of the map's height. A larger one draws the position lower. */
const MIN_TOP_INSET_RATIOS = { route: 0.55, trail: 0.35 };
const MAX_TOP_INSET_RATIO = 0.85;
const OVERVIEW_MARGIN = 64;

interface NavigationMapProps {
  guidance: Guidance;
  isFollowing: boolean;
  /** Points that the instruction and the notices cover. */
  topInset: number;
  bottomInset: number;
  onUserGesture: () => void;
}

/** Follows the position, heading up on a route and north up on a trail. */
export function NavigationMap({
  guidance,
  isFollowing,
  topInset,
  bottomInset,
  onUserGesture,
}: NavigationMapProps): ReactElement {
  const { t } = useTranslation('directions');
  const mapRef = useRef<MapHandle>(null);
  const { plan, headingDeg } = guidance;
  const position = guidance.snappedPosition ?? guidance.position;
  const geometry = plan.kind === 'route' ? plan.route.geometry : plan.trail.track;
  const bbox = useMemo(() => computeTrackBounds(geometry), [geometry]);
  const zoom = FOLLOW_ZOOMS[plan.kind === 'route' ? plan.route.mode : 'trail'];
  // Off the route, the instruction gives a compass direction, which needs north up.
  const bearing = plan.kind === 'trail' || guidance.offRoute ? 0 : (headingDeg ?? undefined);
  const height = useWindowDimensions().height - bottomInset;
  const top = clampValue(
    topInset,
    height * MIN_TOP_INSET_RATIOS[plan.kind],
    height * MAX_TOP_INSET_RATIO,
  );

  useEffect(() => {
    if (!isFollowing) return;
    const insets = { top, bottom: bottomInset, left: OVERVIEW_MARGIN, right: OVERVIEW_MARGIN };
    const target = position ? { center: position, zoom, bearing, insets } : { bbox, insets };
    mapRef.current?.moveCamera(target, { durationMs: FOLLOW_DURATION_MS });
  }, [isFollowing, position, zoom, bearing, bbox, top, bottomInset]);

  return (
    <MapView
      ref={mapRef}
      label={t('mapLabel', { name: plan.destination.name })}
      initialTarget={{ bbox }}
      showsUserPosition={guidance.hasArrived}
      bottomInset={bottomInset}
      onUserGesture={onUserGesture}
      style={StyleSheet.absoluteFill}
    >
      {plan.kind === 'route' ? (
        <RouteLayer destination={plan.destination} route={plan.route} />
      ) : (
        <FollowedTrackLayer plan={plan} progress={guidance} />
      )}
      <DangerMarkers dangers={guidance.dangers} />
      {position && !guidance.hasArrived && (
        <UserPositionMarker
          coordinates={position}
          heading={guidance.isGpsLost ? undefined : (headingDeg ?? undefined)}
        />
      )}
    </MapView>
  );
}
