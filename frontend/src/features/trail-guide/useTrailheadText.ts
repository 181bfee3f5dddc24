import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';

/** A parking nearer than this is at the start. */
const ADJACENT_MAX_DISTANCE_M = 30;

/** Describes the parking and the station of a start. What is unknown is left out. */
export function useTrailheadText({ parking, station }: Partial<TrailAmenities> = {}):
  string | undefined {
  const { t } = useTranslation('trails');
  const { formatDistance } = useFormatters();
  const parkingName =
    parking &&
    t(
      parking.hasFee === undefined
        ? 'start.parking'
        : `start.${parking.hasFee ? 'paid' : 'free'}Parking`,
    );
  const describe = (name: string, distanceM: number): string =>
    t(distanceM < ADJACENT_MAX_DISTANCE_M ? 'start.adjacent' : 'start.distant', {
      name,
      distance: formatDistance(distanceM / 1000),
    });
  const parts = [
    parking && parkingName && describe(parkingName, parking.distanceM),
    station && describe(t('start.station', { name: station.name ?? '' }).trim(), station.distanceM),
  ];
  return parts.filter(Boolean).join(' · ') || undefined;
}
