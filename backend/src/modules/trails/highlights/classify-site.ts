import { isSummit } from '../../../geography/names/is-summit';
import type { PlaceRow } from '../../places/places.sql';
import type { HighlightSite } from './highlights.tables';
import { listNamedHighlights } from './hike-name';

export type SiteCandidate = Pick<
  PlaceRow,
  'id' | 'name' | 'category' | 'lon' | 'lat' | 'elevationM' | 'isElevationEstimated'
>;

/** Returns the `highlight` of the row of `place` in `highlight_sites`, if it has one. */
export function classifySite(place: SiteCandidate): HighlightSite['highlight'] | undefined {
  const { category } = place;
  if (category === 'trail') {
    const namedHighlights = listNamedHighlights(place.name);
    return namedHighlights.length > 0 ? `name:${namedHighlights.join()}` : undefined;
  }
  if (category === 'lake' || category === 'waterfall' || category === 'castle') return category;
  return isSummit(place) ? 'summit' : undefined;
}
