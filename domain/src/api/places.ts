import { z } from 'zod';

import { sponsorListSchema } from '../ads/sponsor-banner';
import { catalogueInfoSchema } from '../catalogue/catalogue-info';
import { placeClimateSchema } from '../climate/climate';
import { createPageSchema } from '../http/pagination';
import { clusterListSchema, clusterQuerySchema } from '../map/clusters';
import { placeSchema, placeSummarySchema } from '../places/place';
import { placePageSchema, placeQuerySchema } from '../places/place-query';
import { planBQuerySchema, planBSchema } from '../planning/plan-b';
import { townSchema } from '../towns/town';
import { townQuerySchema } from '../towns/town-query';
import { trailPlaceSchema, trailSchema } from '../trails/trail';
import { weatherCoverageSchema, weatherReportSchema } from '../weather/weather';
import { defineEndpoints, defineList } from './endpoint';

export const PLACE_ENDPOINTS = defineEndpoints({
  getCatalogue: { route: 'GET /catalogue', access: 'visitor', reply: catalogueInfoSchema },
  searchPlaces: {
    route: 'GET /places',
    access: 'visitor',
    query: placeQuerySchema,
    reply: placePageSchema,
  },
  getPlace: { route: 'GET /places/:id', access: 'visitor', reply: placeSchema },
  listNearbyPlaces: defineList('GET /places/:id/nearby', 'visitor', placeSummarySchema),
  listClusters: {
    route: 'GET /clusters',
    access: 'visitor',
    query: clusterQuerySchema,
    reply: clusterListSchema,
  },
  searchTowns: {
    route: 'GET /towns',
    access: 'visitor',
    query: townQuerySchema,
    reply: createPageSchema(townSchema),
  },
  getPlaceWeather: {
    route: 'GET /places/:id/weather',
    access: 'visitor',
    reply: weatherReportSchema,
  },
  getWeatherCoverage: {
    route: 'GET /weather/coverage',
    access: 'visitor',
    reply: weatherCoverageSchema,
  },
  getPlaceClimate: {
    route: 'GET /places/:id/climate',
    access: 'visitor',
    reply: placeClimateSchema,
  },
  getPlanB: {
    route: 'GET /places/:id/plan-b',
    access: 'visitor',
    query: planBQuerySchema,
    reply: planBSchema,
  },
  getTrail: { route: 'GET /places/:id/trail', access: 'visitor', reply: trailSchema },
  getHighestPointWeather: {
    route: 'GET /places/:id/trail/weather',
    access: 'visitor',
    reply: weatherReportSchema,
  },
  listTrailPlaces: {
    route: 'GET /places/:id/trail/places',
    access: 'visitor',
    reply: createPageSchema(trailPlaceSchema),
  },
  exportTrailGpx: {
    route: 'GET /places/:id/trail/gpx',
    access: 'visitor',
    // Rejects other text, such as the page of a captive portal.
    reply: z.string().includes('<gpx'),
    isText: true,
  },
  listSponsors: { route: 'GET /sponsors', access: 'visitor', reply: sponsorListSchema },
});
