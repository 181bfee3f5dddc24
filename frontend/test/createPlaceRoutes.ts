import type { Place } from '@vadrouille/domain/places/place';

import climate from '../../test/fixtures/place-climate.json';
import weatherReport from '../../test/fixtures/weather-report.json';

export const TEST_PLACE: Place = {
  id: '00000000-0000-4000-8000-000000000001',
  name: 'Plage de Conleau',
  category: 'beach',
  lat: 47.6287,
  lon: -2.7774,
  commune: 'Vannes',
  department: 'Morbihan',
  region: 'Bretagne',
  ratingAvg: null,
  ratingCount: 0,
  popularity: 10,
  thumbnailUrl: null,
  description: 'Une petite plage sur le golfe.',
  descriptionFr: 'Une petite plage sur le golfe.',
  descriptionEn: 'A small beach on the gulf.',
  elevationM: null,
  isElevationEstimated: false,
  labels: [],
  marketWeekdays: [],
  practicalInfo: {},
  wikipediaUrl: null,
  status: 'published',
  source: 'catalogue',
  credits: [{ attribution: 'Wikidata, CC0', url: null }],
  createdAt: '2027-01-01T00:00:00.000Z',
};

/** Returns the `routes` of `renderApp` that Place detail requests. */
export function createPlaceRoutes({
  place = TEST_PLACE,
  photos = [],
  nearbyPlaces = [],
  amenities = [],
} = {}) {
  return {
    [`/places/${place.id}`]: place,
    [`/places/${place.id}/photos`]: { items: photos, nextCursor: null },
    [`/places/${place.id}/reviews`]: { items: [], nextCursor: null },
    [`/places/${place.id}/dangers`]: { items: [], nextCursor: null },
    [`/places/${place.id}/amenities`]: { items: amenities, nextCursor: null },
    [`/places/${place.id}/areas`]: { items: [] },
    [`/places/${place.id}/weather`]: weatherReport,
    [`/places/${place.id}/conditions`]: { bulletins: [], coverage: [], hasTides: false },
    [`/places/${place.id}/climate`]: climate,
    [`/places/${place.id}/hikes`]: { items: [] },
    [`/places/${place.id}/trail/amenities`]: { items: [], parking: null, station: null },
    [`/places/${place.id}/nearby`]: { items: nearbyPlaces, nextCursor: null },
  };
}
