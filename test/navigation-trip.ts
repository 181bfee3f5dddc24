import { offsetCoordinates } from '@vadrouille/domain/geo/coordinates';
import {
  type Announcement,
  INITIAL_ANNOUNCEMENT_STATE,
  selectAnnouncements,
} from '@vadrouille/domain/navigation/announcements';
import { type Checkpoint, checkpointSchema } from '@vadrouille/domain/navigation/checkpoint';
import { createCourse } from '@vadrouille/domain/navigation/create-course';
import { getPoseAtDistance, type IndexedLine } from '@vadrouille/domain/navigation/indexed-line';
import { wrapDistanceM } from '@vadrouille/domain/navigation/line-distances';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { computeProgress } from '@vadrouille/domain/navigation/navigation-progress';
import type { PositionFix } from '@vadrouille/domain/navigation/position-fix';
import {
  createNavigationState,
  updateNavigationState,
} from '@vadrouille/domain/navigation/update-navigation-state';
import { createSeededRandom } from '@vadrouille/domain/random/seeded-random';

import { createFix, type Offset } from './factories/navigation-factory';
import { createLine } from './factories/trail-factory';

const MORNING_MS = Date.parse('2027-06-21T07:00Z');

/** Number of fixes that a simulated walker spends at the last waypoint. */
const REST_FIX_COUNT = 10;

/** Parses "east,north[,elevation]" offsets in metres, separated by spaces. */
export function parseOffsets(text: string): Offset[] {
  return text.split(' ').map((vertex) => vertex.split(',').map(Number) as Offset);
}

export function createTrack(...segments: string[]) {
  return segments.map((segment) => createLine(parseOffsets(segment)));
}

/**
 * Returns the fixes of a walk through `waypointsM`, which are distances along `line` and may lie
 * past the ends of a loop. `noiseM` is the standard deviation of the error on each axis.
 */
export function simulateWalk(
  shape: { line: IndexedLine; isLoop: boolean },
  waypointsM: number[],
  { seed = 'walk', noiseM = 10, spacingM = 5 } = {},
): PositionFix[] {
  const getRandom = createSeededRandom(seed);
  // The Box–Muller transform.
  const sampleErrorM = (): number =>
    noiseM * Math.sqrt(-2 * Math.log(1 - getRandom())) * Math.cos(2 * Math.PI * getRandom());
  return waypointsM.flatMap((fromM, index) => {
    const shiftM = (waypointsM[index + 1] ?? fromM) - fromM;
    const length = Math.ceil(Math.abs(shiftM) / spacingM) || REST_FIX_COUNT;
    return Array.from({ length }, (_, step) => {
      const distanceM = fromM + Math.sign(shiftM) * step * spacingM;
      const isOnLine = distanceM >= 0 && distanceM <= shape.line.lengthM;
      const lineDistanceM = isOnLine ? distanceM : wrapDistanceM(shape, distanceM);
      const { point } = getPoseAtDistance(shape.line, lineDistanceM);
      return createFix([0, 0], {
        ...offsetCoordinates(point, sampleErrorM(), sampleErrorM()),
        accuracyM: 15,
      });
    });
  });
}

/** Runs a navigation's pure rules, and records its announcements. */
export function startTrip(plan: NavigationPlan, checkpoint?: Checkpoint) {
  const course = createCourse(plan);
  let announcementState = INITIAL_ANNOUNCEMENT_STATE;
  const trip = {
    course,
    state: createNavigationState(course, checkpoint),
    announcements: [] as Announcement[],
    getProgress: (nowMs = MORNING_MS) => computeProgress(course, trip.state, nowMs),
    listAnnouncementTypes: () =>
      trip.announcements.map(({ type }): string => type).filter((type) => type !== 'after_sunset'),
    sendFix(offset: Offset, overrides?: Partial<PositionFix>) {
      trip.state = updateNavigationState(course, trip.state, createFix(offset, overrides));
      const progress = trip.getProgress();
      const selection = selectAnnouncements(course, announcementState, progress);
      announcementState = selection.state;
      trip.announcements.push(...selection.announcements);
      return progress;
    },
    /** Stops at arrival, and returns the number of fixes that were left. */
    sendFixes(fixes: PositionFix[]) {
      const arrivalIndex = fixes.findIndex((fix) => trip.sendFix([0, 0], fix).hasArrived);
      return arrivalIndex === -1 ? 0 : Math.max(0, fixes.length - REST_FIX_COUNT - arrivalIndex);
    },
    /** Sends a fix every 10 m. */
    followPath(path: string) {
      for (const [lon, lat] of createLine(parseOffsets(path), 10))
        trip.sendFix([0, 0], { lon, lat });
      return trip.getProgress();
    },
    /** Keeps only what the app stores. */
    restartApp() {
      const storedState: unknown = JSON.parse(JSON.stringify(trip.state));
      trip.state = createNavigationState(course, checkpointSchema.parse(storedState));
    },
  };
  return trip;
}
