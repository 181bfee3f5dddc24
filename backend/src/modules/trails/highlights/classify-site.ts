import type { TrailHighlight } from '@vadrouille/domain/trails/trail-highlights';

import { isSummit } from '../../../geography/names/is-summit';
import type { PlaceRow } from '../../places/places.sql';

export type SiteCandidate = Pick<
  PlaceRow,
  'id' | 'name' | 'category' | 'lon' | 'lat' | 'elevationM' | 'isElevationEstimated'
>;

/** Returns what a hike that passes `place` has on its way. */
export function classifySite(place: SiteCandidate): TrailHighlight | undefined {
  const { category } = place;
  if (category === 'lake' || category === 'waterfall' || category === 'castle') return category;
  return isSummit(place) ? 'summit' : undefined;
}
