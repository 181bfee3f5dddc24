import { createIndexedLine, listProjections } from '@vadrouille/domain/navigation/indexed-line';
import { TRAIL_PLACE_RADIUS_M } from '@vadrouille/domain/trails/limits';
import type { WalkGeometry } from '@vadrouille/domain/walks/walk-geometry';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/Section';
import { WaypointList, type WaypointRow } from '@/features/trail-guide/WaypointList';

/** Lists the waypoints in the order of the track, then those that it does not pass. */
export function WaypointsSection({
  track,
  waypoints,
}: Pick<WalkGeometry, 'track' | 'waypoints'>): ReactElement {
  const { t } = useTranslation('walks');
  const rows = useMemo(() => {
    const line = track.length > 0 ? createIndexedLine(track) : undefined;
    return waypoints
      .map((waypoint, index): WaypointRow => {
        const passes = line ? listProjections(line, waypoint, TRAIL_PLACE_RADIUS_M) : [];
        const [pass] = passes.sort((left, right) => left.distanceM - right.distanceM);
        return {
          icon: 'flag',
          label: waypoint.name ?? t('unnamedWaypoint', { number: index + 1 }),
          description: waypoint.description,
          trackDistanceKm: pass && pass.distanceM / 1000,
        };
      })
      .sort(
        (left, right) =>
          (left.trackDistanceKm ?? Number.MAX_VALUE) - (right.trackDistanceKm ?? Number.MAX_VALUE),
      );
  }, [track, waypoints, t]);
  return (
    <Section title={t('waypoints')}>
      <WaypointList waypoints={rows} />
    </Section>
  );
}
