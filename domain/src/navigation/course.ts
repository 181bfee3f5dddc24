import type { Maneuver, TravelMode } from '../routing/route';
import type { Series } from '../trails/series';
import { measureTrack } from '../trails/track';
import { createIndexedLine, type IndexedLine } from './indexed-line';
import type { NavigationPlan, RoutePlan } from './navigation-plan';
import { createTrailCourse } from './trail-course';

/** A plan prepared once for updates. Each series is a function of the distance along `line`. */
export interface Course {
  mode: TravelMode;
  /** In the direction of travel. */
  line: IndexedLine;
  /** The length shown to the user. A trail's `line` is simplified, and so a little shorter. */
  totalDistanceM: number;
  isLoop: boolean;
  /** Empty for a trail. */
  maneuvers: Maneuver[];
  maneuverDistancesM: number[];
  /** Cumulative. Null when unknown. */
  durationsS: Series | null;
  /** Cumulative. Null when unknown. */
  gainsM: Series | null;
  /** The distance on the trail's unreversed profile. Null for a route. */
  profileDistancesM: Series | null;
}

function createRouteCourse({ route }: RoutePlan): Course {
  const { mode, maneuvers, geometry } = route;
  const line = createIndexedLine([geometry.coordinates]);
  const pointDistancesM = measureTrack([geometry.coordinates])[0]?.distancesM ?? [];
  const maneuverDistancesM = maneuvers.map(
    ({ geometryIndex }) => pointDistancesM[geometryIndex] ?? line.lengthM,
  );
  let elapsedS = 0;
  return {
    mode,
    line,
    totalDistanceM: route.distanceM,
    isLoop: false,
    maneuvers,
    maneuverDistancesM,
    durationsS: {
      distancesM: [...maneuverDistancesM, line.lengthM],
      values: [0, ...maneuvers.map(({ durationS }) => (elapsedS += durationS))],
    },
    gainsM: null,
    profileDistancesM: null,
  };
}

export function createCourse(plan: NavigationPlan): Course {
  return plan.kind === 'route' ? createRouteCourse(plan) : createTrailCourse(plan);
}
