import { createTrailReply } from '@vadrouille/domain/trails/create-trail-reply';

import climate from '../../test/fixtures/place-climate.json';
import weather from '../../test/fixtures/weather-report.json';

export const createTrackReport = (source) => ({
  status: 'covered',
  trail: createTrailReply('', { ...source, hasModelElevation: true }),
  climate,
  weather,
  weatherFetchedAt: new Date().toISOString(),
  highestPointWeather: weather,
  bulletinReport: { bulletins: [], coverage: [] },
  trailPlaces: [],
  trailAmenities: {
    items: [{ id: 'n1', kind: 'hut', name: 'Refuge du Col', lon: 6, lat: 45, trackDistanceKm: 2 }],
    parking: null,
    station: null,
  },
});
