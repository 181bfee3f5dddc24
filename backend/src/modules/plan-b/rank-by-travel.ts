import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { PlanBOrigin, PlanBPlace } from '@vadrouille/domain/planning/plan-b';
import { PLAN_B_LIMITS } from '@vadrouille/domain/planning/plan-b-rules';
import { sort } from 'd3-array';

import { crossesWater } from '../../geography/shorelines';
import type { RoutingService } from '../routing/routing.service';

/** The nearest places on the origin's shore that are timed, and as many across the water. */
const TIMED_PLACE_COUNT = 8;

/** 36 km/h in a straight line, which is the speed on country roads. */
const ESTIMATED_SPEED_M_PER_S = 10;

/**
 * Sorts `places`, given from the nearest, by driving time. A place with no imported road is ranked
 * by its distance, and is dropped when water lies between it and `origin`.
 */
export async function rankByTravel(
  routing: Pick<RoutingService, 'listDrives'>,
  origin: PlanBOrigin,
  places: PlaceSummary[],
  date: string,
): Promise<PlanBPlace[]> {
  if (places.length === 0) return [];
  const sameShore: PlaceSummary[] = [];
  const otherShore: PlaceSummary[] = [];
  for (const place of places) {
    (crossesWater(origin, place) ? otherShore : sameShore).push(place);
    if (sameShore.length === TIMED_PLACE_COUNT) break;
  }
  const candidates = [...sameShore, ...otherShore.slice(0, TIMED_PLACE_COUNT)];
  const [originPoint, ...targets] = [origin, ...candidates].map(({ lon, lat }) => ({ lon, lat }));
  const drives = await routing.listDrives({ origin: originPoint!, targets, date });

  const timedPlaces = candidates.flatMap((place, index): [PlanBPlace, durationS: number][] => {
    const drive = drives[index];
    if (typeof drive === 'object') {
      const durationS = Math.round(drive.durationS + drive.gapM / ESTIMATED_SPEED_M_PER_S);
      return [[{ ...place, driveDurationS: durationS }, durationS]];
    }
    if (drive === 'unreachable' || otherShore.includes(place)) return [];
    return [[place, ((place.distanceKm ?? 0) * 1000) / ESTIMATED_SPEED_M_PER_S]];
  });
  return sort(timedPlaces, ([, durationS]) => durationS)
    .filter(([, durationS]) => durationS <= PLAN_B_LIMITS.maxDriveMin * 60)
    .map(([place]) => place);
}
