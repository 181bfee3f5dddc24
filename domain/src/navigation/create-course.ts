import { measureTrack } from '../trails/track';
import type { Course } from './course';
import { createIndexedLine } from './indexed-line';
import type { NavigationPlan, RoutePlan } from './navigation-plan';
import { createTrailCourse } from './trail-course';

function createRouteCourse({ route, destination }: RoutePlan): Course {
  const { mode, maneuvers, geometry } = route;
  const line = createIndexedLine([geometry.coordinates]);
  const pointDistancesM = measureTrack([geometry.coordinates])[0]?.distancesM ?? [];
  const maneuverDistancesM = maneuvers.map(
    ({ geometryIndex }) => pointDistancesM[geometryIndex] ?? line.lengthM,
  );
  let elapsedS = 0;
  return {
    kind: 'route',
    mode,
    line,
    totalDistanceM: route.distanceM,
    isLoop: false,
    destination,
    maneuvers,
    maneuverDistancesM,
    turns: [],
    amenities: [],
    effort: {
      durationsS: {
        distancesM: [...maneuverDistancesM, line.lengthM],
        values: [0, ...maneuvers.map(({ durationS }) => (elapsedS += durationS))],
      },
      gainsM: null,
    },
    reverseEffort: null,
    profileDistancesM: null,
  };
}

export function createCourse(plan: NavigationPlan): Course {
  return plan.kind === 'route' ? createRouteCourse(plan) : createTrailCourse(plan);
}
