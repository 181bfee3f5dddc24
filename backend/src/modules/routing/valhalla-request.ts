import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import { MAX_DESTINATION_GAP_M, MAX_ORIGIN_GAP_M } from '@vadrouille/domain/routing/limits';
import type { RouteQuery, TravelMode } from '@vadrouille/domain/routing/route';

/** T3, the hardest grade that a walk uses. Valhalla's default is T1. */
export const MAX_SAC_SCALE = 3;

/** The speed on flat ground of the trail duration formula. */
const WALKING_SPEED_KMH = 5;

const LANGUAGES: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };

export const COSTINGS: Record<TravelMode, object> = {
  car: { costing: 'auto' },
  walk: {
    costing: 'pedestrian',
    costing_options: {
      pedestrian: { max_hiking_difficulty: MAX_SAC_SCALE, walking_speed: WALKING_SPEED_KMH },
    },
  },
};

/** A position above a tunnel is not in it. */
const SURFACE_FILTER = { exclude_ferry: true, exclude_tunnel: true };

/** The ways on which a journey cannot end. In France, a trunk road is an expressway. */
const STOP_FILTERS: Record<TravelMode, object> = {
  car: { ...SURFACE_FILTER, exclude_ramp: true, max_road_class: 'primary' },
  walk: SURFACE_FILTER,
};

export function createStopLocation(position: Coordinates, mode: TravelMode): object {
  return {
    ...position,
    search_cutoff: MAX_DESTINATION_GAP_M[mode],
    search_filter: STOP_FILTERS[mode],
  };
}

export function createRouteRequest(query: RouteQuery): object {
  const { from, to, mode, locale, units, fromStop, heading } = query;
  const origin = {
    ...from,
    search_cutoff: MAX_ORIGIN_GAP_M,
    search_filter: SURFACE_FILTER,
    heading: mode === 'car' && heading !== undefined ? Math.round(heading) : undefined,
  };
  return {
    ...COSTINGS[mode],
    locations: [fromStop ? createStopLocation(from, mode) : origin, createStopLocation(to, mode)],
    language: LANGUAGES[locale],
    units: units === 'imperial' ? 'miles' : 'kilometers',
  };
}
