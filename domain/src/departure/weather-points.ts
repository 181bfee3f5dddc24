import type { Coordinates } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import { interpolateLinearly } from '../math/interpolate-linearly';
import type { ProfilePoint } from '../trails/elevation-profile';
import { getCoordinates, getLengthM, measureTrack, sampleTrackPositions } from '../trails/track';
import { getTrackSegments, type Trail } from '../trails/trail';

/** A walk within both limits has the weather of its start. */
const UNIFORM_WALK = { maxHeightM: 100, maxLengthM: 8000 };
/** A longer stretch between two points gets one in its middle. */
const MAX_GAP_M = 8000;
const ESTIMATED_POINT_COUNT = 40;
/** The coarse terrain of a loop may peak at its start, although the walk first climbs. */
const LOOP_MIN_SUMMIT_SHARE = 0.15;

type PublishedTrail = Pick<Trail, 'track' | 'gainM' | 'maxElevationM' | 'isLoop'>;

interface Terrain {
  /** The altitude of the start, if it is known. */
  startElevationM: number | null;
  /** A coarse altitude, good enough to tell the high part of a track from its low part. */
  estimateElevationM(position: Coordinates): number;
}

function findHighestPoint(points: readonly ProfilePoint[]): ProfilePoint {
  return points.reduce((highest, point) =>
    point.elevationM > highest.elevationM ? point : highest,
  );
}

/** Fits one climb and one descent to the publisher's highest point and ascent. */
function estimateProfile(trail: PublishedTrail, terrain: Terrain): ProfilePoint[] {
  const track = getTrackSegments(trail.track);
  const segments = measureTrack(track);
  const lengthM = getLengthM(segments);
  const points = [
    { ...getCoordinates(track[0]![0]!), distanceM: 0 },
    ...sampleTrackPositions(segments, ESTIMATED_POINT_COUNT).map((position, index) => ({
      ...position,
      distanceM: ((index + 0.5) * lengthM) / ESTIMATED_POINT_COUNT,
    })),
    { ...getCoordinates(track.at(-1)!.at(-1)!), distanceM: lengthM },
  ].map((point) => ({ ...point, elevationM: terrain.estimateElevationM(point) }));

  const marginM = trail.isLoop ? LOOP_MIN_SUMMIT_SHARE * lengthM : 0;
  const summit = findHighestPoint(
    points.filter(({ distanceM }) => distanceM >= marginM && distanceM <= lengthM - marginM),
  );
  const [start, end] = [points[0]!, points.at(-1)!];
  const gainM = trail.gainM ?? Infinity;
  const givenStartM = terrain.startElevationM ?? start.elevationM;
  const highestM =
    trail.maxElevationM ?? givenStartM + clampValue(summit.elevationM - start.elevationM, 0, gainM);
  const startM = summit === start ? highestM : clampValue(givenStartM, highestM - gainM, highestM);
  const endM = trail.isLoop
    ? startM
    : Math.min(summit === end ? Infinity : end.elevationM, highestM);
  return points.map((point) => {
    const [edge, edgeM] = point.distanceM < summit.distanceM ? [start, startM] : [end, endM];
    const share = (point.distanceM - summit.distanceM) / (edge.distanceM - summit.distanceM) || 0;
    return { ...point, elevationM: interpolateLinearly(highestM, edgeM, share) };
  });
}

/** Selects at most five points whose weather describes a whole trail, in walking order. */
export function selectWeatherPoints(
  trail: PublishedTrail & Pick<Trail, 'profile'>,
  terrain: Terrain,
): ProfilePoint[] {
  const profile = trail.profile.length > 0 ? trail.profile.flat() : estimateProfile(trail, terrain);
  const [start, highest, end] = [profile[0]!, findHighestPoint(profile), profile.at(-1)!];
  const heightM = highest.elevationM - Math.min(start.elevationM, end.elevationM);
  const isUniform = heightM <= UNIFORM_WALK.maxHeightM && end.distanceM <= UNIFORM_WALK.maxLengthM;
  const middles = [
    [start.distanceM, highest.distanceM] as const,
    [highest.distanceM, end.distanceM] as const,
  ].map(([fromM, toM]) =>
    toM - fromM > MAX_GAP_M
      ? profile.find(({ distanceM }) => distanceM >= (fromM + toM) / 2)
      : undefined,
  );
  const selected = isUniform ? [start] : [start, middles[0], highest, middles[1], end];
  return [...new Set(selected.flatMap((point) => point ?? []))].map((point) => ({
    ...point,
    distanceM: Math.round(point.distanceM),
    elevationM: Math.round(point.elevationM),
  }));
}
