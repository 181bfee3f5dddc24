import { computeBoundingBox, METERS_PER_DEGREE, RADIANS_PER_DEGREE } from '../geo/coordinates';
import { clampValue } from '../math/clamp-value';
import type { ElevationProfile } from './elevation-profile';
import { interpolateSeries } from './series';
import { simplifyTrack } from './simplify-track';
import type { Track } from './track';
import { encodeLevels, encodeOutline, type OutlinePoint } from './trail-sketch';
import type { TrailSummary } from './trail-summary';

/** As a share of the outline's side: about one point on a card. */
const OUTLINE_TOLERANCE = 1 / 70;
const OUTLINE_MAX_POINT_COUNT = 60;

const PROFILE_SAMPLE_COUNT = 24;

/** A profile with a smaller range is not stretched, so a flat walk looks flat. */
const PROFILE_MIN_RANGE_M = 250;

/** Centres the track in a square, north up and without distortion. `detail` is 1 for a card. */
export function createOutlinePoints(track: Track, detail: number = 1): OutlinePoint[][] {
  const maxPointCount = OUTLINE_MAX_POINT_COUNT * detail;
  const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(track.flat());
  const [centerLon, centerLat] = [(minLon + maxLon) / 2, (minLat + maxLat) / 2];
  const lonScale = Math.cos(centerLat * RADIANS_PER_DEGREE);
  const sideDeg = Math.max((maxLon - minLon) * lonScale, maxLat - minLat, 1 / METERS_PER_DEGREE);
  // The pieces of a fragmented track are joined, since each would take two points at least.
  let segments = track.length > maxPointCount / 4 ? [track.flat()] : track;
  let toleranceM = (sideDeg * METERS_PER_DEGREE * OUTLINE_TOLERANCE) / detail;
  do {
    segments = simplifyTrack(segments, toleranceM);
    toleranceM *= 1.5;
  } while (segments.flat().length > maxPointCount);
  const scaleOffset = (offsetDeg: number): number => clampValue(0.5 + offsetDeg / sideDeg, 0, 1);
  return segments.map((points) =>
    points.map(([lon, lat]): OutlinePoint => [
      scaleOffset((lon - centerLon) * lonScale),
      scaleOffset(centerLat - lat),
    ]),
  );
}

function createProfileOutline(profile: ElevationProfile): string | undefined {
  const points = profile.flat();
  const lengthM = points.at(-1)?.distanceM;
  if (!lengthM) return undefined;
  const series = {
    distancesM: points.map(({ distanceM }) => distanceM),
    values: points.map(({ elevationM }) => elevationM),
  };
  const elevationsM = Array.from({ length: PROFILE_SAMPLE_COUNT }, (_, index) =>
    interpolateSeries(series, (index * lengthM) / (PROFILE_SAMPLE_COUNT - 1)),
  );
  const minM = Math.min(...elevationsM);
  const rangeM = Math.max(Math.max(...elevationsM) - minM, PROFILE_MIN_RANGE_M);
  return encodeLevels(elevationsM.map((elevationM) => (elevationM - minM) / rangeM));
}

/** Returns the drawings of a card, which take about 100 bytes. */
export function createTrailSketch(
  track: Track,
  profile: ElevationProfile,
): Pick<TrailSummary, 'outline' | 'profileOutline'> {
  return {
    outline: encodeOutline(createOutlinePoints(track)),
    profileOutline: createProfileOutline(profile),
  };
}
