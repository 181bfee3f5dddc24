import { computeBoundingBox, isInBoundingBox } from '@vadrouille/domain/geo/coordinates';
import {
  getCoordinates,
  measureTrack,
  type Track,
  type TrackPoint,
} from '@vadrouille/domain/trails/track';
import {
  densifyTrack,
  hasUsableElevation,
  levelTunnelsAndBridges,
} from '@vadrouille/domain/trails/track-elevation';
import { isApproximateTrack } from '@vadrouille/domain/trails/track-shape';

import type { AttributedTrack } from '../../geography/track-codec';
import type { Database } from '../../infrastructure/database/database';
import { createElevationSampler, FINE_RESOLUTION_M, WORLD_BBOX } from './elevation-sampler';
import { listElevationModels } from './elevation.repository';

const SAMPLE_SPACING_M = 25;

export interface ElevationFiller {
  /** The id of the newest fine model, or 0 without one. */
  latestModelId: number;
  /** Returns `track` densified, with the terrain's raw elevations. Undefined outside the models. */
  sampleTrack(track: Track): Promise<Track | undefined>;
  /** Takes every elevation from the fine models. Returns `source` when they do not cover it. */
  fillElevation(source: AttributedTrack): Promise<AttributedTrack>;
}

export function needsElevationModel({ track, hasModelElevation }: AttributedTrack): boolean {
  return hasModelElevation === true || !hasUsableElevation(track);
}

/** A route has one segment, which `flat` would take as long to copy as a model takes to sample. */
function listPoints(track: Track): TrackPoint[] {
  return track.length === 1 ? (track[0] ?? []) : track.flat();
}

export async function createElevationFiller(
  database: Database,
  sampler = createElevationSampler(database),
): Promise<ElevationFiller> {
  const allModels = await listElevationModels(database, WORLD_BBOX, FINE_RESOLUTION_M);

  async function sampleTrack(track: Track): Promise<Track | undefined> {
    // Sampling is skipped for a long trail that only crosses the corner of a model.
    const sourcePoints = listPoints(track);
    const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(sourcePoints);
    const models = allModels.filter(
      ({ bbox }) =>
        bbox[0] <= maxLon && bbox[1] <= maxLat && bbox[2] >= minLon && bbox[3] >= minLat,
    );
    const isCovered = (point: TrackPoint): boolean =>
      models.some(({ bbox }) => isInBoundingBox(getCoordinates(point), bbox));
    if (sourcePoints.filter(isCovered).length < sourcePoints.length / 2) return undefined;
    const denseTrack = densifyTrack(track, SAMPLE_SPACING_M);
    const positions = listPoints(denseTrack).map(getCoordinates);
    const elevationsM = await sampler
      .samplePoints(positions, { models })
      // An import may have replaced a model since `models` was listed.
      .catch(() => sampler.samplePoints(positions, { maxResolutionM: FINE_RESOLUTION_M }));
    let pointIndex = 0;
    return denseTrack.map((points) =>
      points.map((point): TrackPoint => [
        point[0],
        point[1],
        elevationsM[pointIndex++] ?? undefined,
      ]),
    );
  }

  return {
    latestModelId: allModels.reduce((latestId, { id }) => Math.max(latestId, id), 0),
    sampleTrack,
    async fillElevation(source): Promise<AttributedTrack> {
      const sampledTrack = await sampleTrack(source.track);
      if (!sampledTrack || !hasUsableElevation(sampledTrack)) return source;
      return {
        ...source,
        track: levelTunnelsAndBridges(sampledTrack, source.stretches ?? []),
        // The inserted points would otherwise make a sparse track look precise.
        isSimplified: isApproximateTrack(measureTrack(source.track), source),
        hasModelElevation: true,
      };
    },
  };
}
