import { type BoundingBox, computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { clipTrack } from '@vadrouille/domain/trails/clip-track';
import { simplifyTrack } from '@vadrouille/domain/trails/simplify-track';
import type { Track } from '@vadrouille/domain/trails/track';
import { getTrackSegments } from '@vadrouille/domain/trails/trail';
import {
  computeLineToleranceM,
  TRAIL_LINE_MAX_COUNT,
  type TrailLine,
} from '@vadrouille/domain/trails/trail-lines';

import { getRegions } from '../regions/regionsStore';
import { buildRegionsKey, readPlaceEntry } from './savedPlaces';

let trackCache: { key: string; tracksById: Map<string, Track> } | undefined;

/** Each pan of the map asks for mostly the same tracks, whose entries are slow to parse. */
async function readSavedTrack(placeId: string): Promise<Track> {
  const key = buildRegionsKey(getRegions());
  if (trackCache?.key !== key) trackCache = { key, tracksById: new Map() };
  const { tracksById } = trackCache;
  if (!tracksById.has(placeId)) {
    const trail = (await readPlaceEntry(placeId))?.trail;
    if (trail) tracksById.set(placeId, getTrackSegments(trail.track));
  }
  return tracksById.get(placeId) ?? [];
}

function canReachBox({ lon, lat, trail }: PlaceSummary, bbox: BoundingBox): boolean {
  if (!trail) return false;
  const nearest = {
    lon: clampValue(lon, bbox[0], bbox[2]),
    lat: clampValue(lat, bbox[1], bbox[3]),
  };
  return computeDistanceM({ lon, lat }, nearest) <= trail.distanceKm * (trail.isLoop ? 500 : 1000);
}

/** Returns the first hikes of `places` whose track enters `bbox`. */
export async function readSavedTrailLines(
  places: readonly PlaceSummary[],
  bbox: BoundingBox,
): Promise<TrailLine[]> {
  const lines: TrailLine[] = [];
  for (const place of places.filter((candidate) => canReachBox(candidate, bbox))) {
    const line = clipTrack(await readSavedTrack(place.id), bbox);
    if (line.length > 0)
      lines.push({ ...place, line: simplifyTrack(line, computeLineToleranceM(bbox)) });
    if (lines.length === TRAIL_LINE_MAX_COUNT) break;
  }
  return lines;
}
