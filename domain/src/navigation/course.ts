import type { Coordinates } from '../geo/coordinates';
import type { Maneuver, TravelMode } from '../routing/route';
import type { Series } from '../trails/series';
import type { TrailAmenity } from '../trails/trail-amenities';
import type { TurnType } from '../trails/trail-ways';
import type { IndexedLine } from './indexed-line';
import type { NavigationPlan } from './navigation-plan';

/** Cumulative from the start of a course's line. Null when unknown. */
export interface Effort {
  durationsS: Series | null;
  gainsM: Series | null;
}

interface TurnExit {
  type: TurnType;
  wayName?: string;
}

export interface CourseTurn {
  /** The distance along the course's line. */
  lineM: number;
  /** Along the line and against it. Null when the way on is obvious. */
  forward: TurnExit | null;
  backward: TurnExit | null;
}

/** A plan prepared once for updates. Each series is a function of the distance along `line`. */
export interface Course {
  kind: NavigationPlan['kind'];
  mode: TravelMode;
  /** In the planned direction. */
  line: IndexedLine;
  /** The length shown to the user. A trail's `line` is simplified, and so a little shorter. */
  totalDistanceM: number;
  isLoop: boolean;
  /** The place that a route leads to, which can lie beside its line. Null for a trail. */
  destination: Coordinates | null;
  /** Empty for a trail. */
  maneuvers: Maneuver[];
  maneuverDistancesM: number[];
  /** Empty for a route, as are `amenities`, which are water and huts. */
  turns: CourseTurn[];
  amenities: { amenity: TrailAmenity; lineM: number }[];
  effort: Effort;
  /** The effort of walking the same parts against the line. Null for a route. */
  reverseEffort: Effort | null;
  /** The distance on the trail's unreversed profile. Null for a route. */
  profileDistancesM: Series | null;
}
