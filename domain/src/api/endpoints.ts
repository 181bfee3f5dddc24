import { ACCOUNT_ENDPOINTS } from './accounts';
import { AMENITY_ENDPOINTS } from './amenities';
import { AREA_SEARCH_ENDPOINTS } from './area-search';
import { AREA_ENDPOINTS } from './areas';
import { COMMUNITY_ENDPOINTS } from './community';
import { CONDITION_ENDPOINTS } from './conditions';
import { CONTRIBUTION_ENDPOINTS } from './contributions';
import { ELEVATION_ENDPOINTS } from './elevation';
import { EXPLORER_ENDPOINTS } from './explorers';
import { LOOP_ENDPOINTS } from './loops';
import { MAP_ENDPOINTS } from './maps';
import { MODERATION_ENDPOINTS } from './moderation';
import { MODERATION_SCREEN_ENDPOINTS } from './moderation-screen';
import { OPERATOR_ENDPOINTS } from './operator';
import { PLACE_ENDPOINTS } from './places';
import { SERVER_ONLY_ENDPOINTS } from './server-only';
import { TILE_ENDPOINTS } from './tiles';
import { TRAIL_ENDPOINTS } from './trails';
import { WALK_ENDPOINTS } from './walks';
import { WEATHER_ENDPOINTS } from './weather';

/**
 * Every endpoint of the API. The app imports only this file's types, and each entry from its area's
 * file: Metro bundles whole modules, so the schemas of lazy screens would load at start-up.
 */
export const ENDPOINTS = {
  ...ACCOUNT_ENDPOINTS,
  ...AMENITY_ENDPOINTS,
  ...AREA_ENDPOINTS,
  ...AREA_SEARCH_ENDPOINTS,
  ...COMMUNITY_ENDPOINTS,
  ...CONDITION_ENDPOINTS,
  ...CONTRIBUTION_ENDPOINTS,
  ...ELEVATION_ENDPOINTS,
  ...EXPLORER_ENDPOINTS,
  ...LOOP_ENDPOINTS,
  ...MAP_ENDPOINTS,
  ...MODERATION_ENDPOINTS,
  ...MODERATION_SCREEN_ENDPOINTS,
  ...OPERATOR_ENDPOINTS,
  ...PLACE_ENDPOINTS,
  ...SERVER_ONLY_ENDPOINTS,
  ...TILE_ENDPOINTS,
  ...TRAIL_ENDPOINTS,
  ...WALK_ENDPOINTS,
  ...WEATHER_ENDPOINTS,
};
export type Endpoints = typeof ENDPOINTS;
export type EndpointName = keyof Endpoints;
