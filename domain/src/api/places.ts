import { sponsorListSchema } from '../ads/sponsor-banner';
import { catalogueInfoSchema } from '../catalogue/catalogue-info';
import { placeClimateSchema } from '../climate/climate';
import { createPageSchema, pageQuerySchema } from '../http/pagination';
import { clusterListSchema, clusterQuerySchema } from '../map/clusters';
import { placeSchema, placeSummarySchema } from '../places/place';
import { placePageSchema, placeQuerySchema } from '../places/place-query';
import { planBQuerySchema, planBSchema } from '../planning/plan-b';
import { townSchema } from '../towns/town';
import { townQuerySchema } from '../towns/town-query';
import { trailPlaceSchema, trailSchema } from '../trails/trail';
import { weatherCoverageSchema, weatherReportSchema } from '../weather/weather';
import { defineEndpoints, idParamsSchema } from './endpoint';

export const PLACE_ENDPOINTS = defineEndpoints({
  getCatalogue: {
    method: 'GET',
    path: '/catalogue',
    access: 'visitor',
    reply: catalogueInfoSchema,
  },
  searchPlaces: {
    method: 'GET',
    path: '/places',
    access: 'visitor',
    query: placeQuerySchema,
    reply: placePageSchema,
  },
  getPlace: {
    method: 'GET',
    path: '/places/:id',
    access: 'visitor',
    params: idParamsSchema,
    reply: placeSchema,
  },
  listNearbyPlaces: {
    method: 'GET',
    path: '/places/:id/nearby',
    access: 'visitor',
    params: idParamsSchema,
    query: pageQuerySchema,
    reply: createPageSchema(placeSummarySchema),
  },
  listClusters: {
    method: 'GET',
    path: '/clusters',
    access: 'visitor',
    query: clusterQuerySchema,
    reply: clusterListSchema,
  },
  searchTowns: {
    method: 'GET',
    path: '/towns',
    access: 'visitor',
    query: townQuerySchema,
    reply: createPageSchema(townSchema),
  },
  getPlaceWeather: {
    method: 'GET',
    path: '/places/:id/weather',
    access: 'visitor',
    params: idParamsSchema,
    reply: weatherReportSchema,
  },
  getWeatherCoverage: {
    method: 'GET',
    path: '/weather/coverage',
    access: 'visitor',
    reply: weatherCoverageSchema,
  },
  getPlaceClimate: {
    method: 'GET',
    path: '/places/:id/climate',
    access: 'visitor',
    params: idParamsSchema,
    reply: placeClimateSchema,
  },
  getPlanB: {
    method: 'GET',
    path: '/places/:id/plan-b',
    access: 'visitor',
    params: idParamsSchema,
    query: planBQuerySchema,
    reply: planBSchema,
  },
  getTrail: {
    method: 'GET',
    path: '/places/:id/trail',
    access: 'visitor',
    params: idParamsSchema,
    reply: trailSchema,
  },
  getHighestPointWeather: {
    method: 'GET',
    path: '/places/:id/trail/weather',
    access: 'visitor',
    params: idParamsSchema,
    reply: weatherReportSchema,
  },
  listTrailPlaces: {
    method: 'GET',
    path: '/places/:id/trail/places',
    access: 'visitor',
    params: idParamsSchema,
    reply: createPageSchema(trailPlaceSchema),
  },
  exportTrailGpx: {
    method: 'GET',
    path: '/places/:id/trail/gpx',
    access: 'visitor',
    params: idParamsSchema,
  },
  listSponsors: { method: 'GET', path: '/sponsors', access: 'visitor', reply: sponsorListSchema },
});
