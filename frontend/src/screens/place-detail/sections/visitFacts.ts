import type { NearbyAmenity } from '@vadrouille/domain/amenities/amenity';
import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import type { Place } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { useAmenitiesQuery } from '@/features/places/placeQueries';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

export interface VisitFact {
  icon: IconName;
  label: string;
  detail?: string;
  isWarning?: boolean;
}

const AMENITY_ICONS = [
  ['parking', 'local-parking'],
  ['water', 'local-drink'],
  ['toilets', 'wc'],
  ['station', 'train'],
] as const;

/** A composed description rounds likewise, so that both give the same distance in feet. */
const DISTANCE_STEP_M = 10;

/** Returns the known facts about the place itself. */
export function useVisitFacts({
  practicalInfo,
  bathingQuality,
  bathingSeason,
}: Place): VisitFact[] {
  const { t } = useTranslation('practicalInfo');
  const formatDate = useDateFormatter();
  const { fee, wheelchairAccess, dogAccess, lifeguard } = practicalInfo;
  const facts: (VisitFact | undefined)[] = [
    fee && { icon: 'euro', label: t(`fee.${fee}`) },
    wheelchairAccess && {
      icon: wheelchairAccess === 'no' ? 'not-accessible' : 'accessible',
      label: t(`wheelchairAccess.${wheelchairAccess}`),
    },
    dogAccess && { icon: 'pets', label: t(`dogAccess.${dogAccess}`) },
    lifeguard && { icon: 'support', label: t(`lifeguard.${lifeguard}`) },
    bathingQuality && {
      icon: 'waves',
      label: t(`water.${bathingQuality.grade}`),
      detail: t('water.year', { year: bathingQuality.year }),
      isWarning: bathingQuality.grade === 'poor',
    },
    bathingSeason && {
      icon: 'pool',
      label: t('water.season', { year: bathingSeason.startDate.slice(0, 4) }),
      detail: [bathingSeason.startDate, bathingSeason.endDate]
        .map((date) => formatDate(date, 'compactDate'))
        .join(' – '),
    },
  ];
  return facts.filter((fact) => fact !== undefined);
}

function isUsable(amenity: NearbyAmenity): boolean {
  return amenity.kind !== 'water' || isDrinkingWater(amenity);
}

/** Returns the nearest amenity of each kind. They are optional, so a failed request shows none. */
export function useAmenityFacts(place: Place): VisitFact[] {
  const { t } = useTranslation('practicalInfo');
  const { formatDistance } = useFormatters();
  const amenities = useAmenitiesQuery(place.id).data?.filter(isUsable) ?? [];
  return AMENITY_ICONS.flatMap(([kind, icon]) => {
    const amenity = amenities.find((candidate) => candidate.kind === kind);
    // The trail section of a hike already names its parking.
    if (!amenity || (kind === 'parking' && place.trail)) return [];
    const stepCount = Math.max(1, Math.round(amenity.distanceM / DISTANCE_STEP_M));
    const distance = formatDistance((stepCount * DISTANCE_STEP_M) / 1000);
    const details = [
      t(place.category === 'trail' ? 'amenities.fromStart' : 'amenities.distance', { distance }),
      kind === 'station' && amenity.name,
      amenity.hasFee !== undefined && t(amenity.hasFee ? 'amenities.paid' : 'amenities.free'),
    ];
    return { icon, label: t(`amenities.${kind}`), detail: details.filter(Boolean).join(' · ') };
  });
}
