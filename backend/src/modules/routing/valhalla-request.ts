import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { Locale } from '@vadrouille/domain/i18n/locale';
import { MAX_DESTINATION_GAP_M, MAX_ORIGIN_GAP_M } from '@vadrouille/domain/routing/limits';
import type { RouteAvoidance, RouteQuery, TravelMode } from '@vadrouille/domain/routing/route';

/** T3, the hardest grade that a walk uses. Valhalla's default is T1. */
export const MAX_SAC_SCALE = 3;

/** The speed on flat ground of the trail duration formula. */
const WALKING_SPEED_KMH = 5;

const LANGUAGES: Record<Locale, string> = { fr: 'fr-FR', en: 'en-GB' };

export type DatedRouteQuery = RouteQuery & { date: string };
export type TravelConditions = Pick<DatedRouteQuery, 'date' | 'avoid'>;

const COSTINGS: Record<TravelMode, { name: string; options: object }> = {
  car: { name: 'auto', options: {} },
  walk: {
    name: 'pedestrian',
    options: { max_hiking_difficulty: MAX_SAC_SCALE, walking_speed: WALKING_SPEED_KMH },
  },
};

/** Valhalla's options that forbid a kind of way, and those that only make it costly. */
const AVOIDANCE_OPTIONS: Record<RouteAvoidance, { exclusion: object; penalty: object }> = {
  toll: { exclusion: { exclude_tolls: true }, penalty: { use_tolls: 0 } },
  ferry: { exclusion: { exclude_ferries: true }, penalty: { use_ferry: 0 } },
  motorway: { exclusion: { exclude_highways: true }, penalty: { use_highways: 0 } },
};

export function createCosting(
  mode: TravelMode,
  excluded: readonly RouteAvoidance[] = [],
  penalized: readonly RouteAvoidance[] = [],
  extraOptions: object = {},
): object {
  const { name, options } = COSTINGS[mode];
  const allOptions = [
    ...excluded.map((kind) => AVOIDANCE_OPTIONS[kind].exclusion),
    ...penalized.map((kind) => AVOIDANCE_OPTIONS[kind].penalty),
  ].reduce((merged, option) => ({ ...merged, ...option }), { ...options, ...extraOptions });
  return { costing: name, costing_options: { [name]: allOptions } };
}

/** Lists the costings to try in turn, since an island may have only a ferry or a toll bridge. */
export function listCostings(mode: TravelMode, avoid: readonly RouteAvoidance[] = []): object[] {
  // On foot, a toll is the importer's mark of a T3 path.
  const kinds = avoid.filter((kind) => mode === 'car' || kind === 'ferry');
  if (kinds.length === 0) return [createCosting(mode)];
  const roadKinds = kinds.filter((kind) => kind !== 'ferry');
  const hasBoth = roadKinds.length > 0 && roadKinds.length < kinds.length;
  return [
    createCosting(mode, kinds),
    ...(hasBoth ? [createCosting(mode, roadKinds, ['ferry'])] : []),
    createCosting(mode, [], kinds),
  ];
}

/** Each location selects only the edge under it, however short or secluded. */
export function createExcludedLocations(points: readonly Coordinates[]): object[] | undefined {
  if (points.length === 0) return undefined;
  return points.map((point) => ({
    ...point,
    node_snap_tolerance: 0,
    minimum_reachability: 0,
    search_cutoff: 1,
  }));
}

/** A position above a tunnel is not in it. */
const SURFACE_FILTER = { exclude_ferry: true, exclude_tunnel: true };

/** The ways on which a journey cannot end. In France, a trunk road is an expressway. */
const STOP_FILTERS: Record<TravelMode, object> = {
  car: { ...SURFACE_FILTER, exclude_ramp: true, max_road_class: 'primary' },
  walk: SURFACE_FILTER,
};

export function createOriginLocation(position: Coordinates): object {
  return { ...position, search_cutoff: MAX_ORIGIN_GAP_M, search_filter: SURFACE_FILTER };
}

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
    ...createOriginLocation(from),
    heading: mode === 'car' && heading !== undefined ? Math.round(heading) : undefined,
  };
  return {
    ...createCosting(mode),
    locations: [fromStop ? createStopLocation(from, mode) : origin, createStopLocation(to, mode)],
    language: LANGUAGES[locale],
    units: units === 'imperial' ? 'miles' : 'kilometers',
  };
}
