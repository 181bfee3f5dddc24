import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { listVisitedPlaces } from '@vadrouille/domain/recording/visited-places';
import type { RecordedWalk } from '@vadrouille/domain/recording/yearly-totals';
import type { TrailPlace } from '@vadrouille/domain/trails/trail';
import { useEffect } from 'react';

import { useApiQuery } from '@/services/api/useApiQuery';
import { updateWalk } from '@/services/walks/walksStore';

/** Returns the places that `walk` passed, and marks them as done the first time they are known. */
export function useDonePlaces(
  { id, outing }: RecordedWalk,
  { isEnabled = true } = {},
): TrailPlace[] {
  const { data: places } = useApiQuery(PLACE_ENDPOINTS.listTrailPlaces, {
    params: { id },
    enabled: isEnabled,
    select: ({ items }) => listVisitedPlaces(items),
  });

  useEffect(() => {
    const newIds = (places ?? [])
      .map((place) => place.id)
      .filter((placeId) => !outing.donePlaceIds.includes(placeId));
    if (!places || outing.hasPlacesChecked) return;
    const donePlaceIds = [...outing.donePlaceIds, ...newIds];
    updateWalk(id, { outing: { ...outing, donePlaceIds, hasPlacesChecked: true } });
  }, [id, outing, places]);

  return places ?? [];
}
