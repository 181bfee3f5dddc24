import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { openPlace } from '@/features/places/placeNavigation';
import { useFormatters } from '@/i18n/useFormatters';

import type { Waypoint } from './useWaypoints';

const COLLAPSED_ROW_COUNT = 4;
/** A long route has hundreds of rows, which would block the screen if they mounted at once. */
const EXPANSION_ROW_COUNT = 60;
export const START_RADIUS_KM = 0.1;

/** A row that is not on the track has no `trackDistanceKm`. */
export type WaypointRow = Omit<Waypoint, 'type' | 'trackDistanceKm'> & { trackDistanceKm?: number };

export function WaypointList({ waypoints }: { waypoints: readonly WaypointRow[] }): ReactElement {
  const { t } = useTranslation('trails');
  const { formatTrackDistance } = useFormatters();
  const [rowCount, setRowCount] = useState(COLLAPSED_ROW_COUNT);
  // The button would take the room of the one row that it hides.
  const rows = waypoints.length === rowCount + 1 ? waypoints : waypoints.slice(0, rowCount);
  const hiddenCount = waypoints.length - rows.length;

  function formatPosition(trackDistanceKm: number | undefined): string | undefined {
    if (trackDistanceKm === undefined) return undefined;
    return trackDistanceKm < START_RADIUS_KM
      ? t('places.atStart')
      : t('places.position', { distance: formatTrackDistance(trackDistanceKm) });
  }

  return (
    <ListGroup>
      {rows.map(({ icon, label, description, trackDistanceKm, placeId }, index) => (
        <ListRow
          key={index}
          icon={icon}
          label={label}
          description={
            [formatPosition(trackDistanceKm), description].filter(Boolean).join(' · ') || undefined
          }
          onPress={placeId ? (): void => openPlace(placeId) : undefined}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          label={t('showMore', { count: Math.min(hiddenCount, EXPANSION_ROW_COUNT) })}
          onPress={() => setRowCount(rowCount + EXPANSION_ROW_COUNT)}
        />
      )}
    </ListGroup>
  );
}
