import { downsampleItems } from '../collections/downsample-items';
import type { ProfilePoint } from './elevation-profile';
import { simplifyTrack } from './simplify-track';
import type { Track, TrackPoint } from './track';
import type { TrackGeometry, Trail } from './trail';
import type { TrailAttributes } from './trail-attributes';
import { computeTrailStatistics } from './trail-statistics';
import type { TrailWays } from './trail-ways';

type TrailSource = TrailAttributes & { track: Track; ways?: TrailWays; isDemo?: boolean };

/** A longer trail gets a proportionally coarser line and profile, which bounds the reply's size. */
const FULL_DETAIL_MAX_DISTANCE_KM = 200;

function roundProfilePoint({ lon, lat, distanceM, elevationM }: ProfilePoint): ProfilePoint {
  return {
    lon: Number(lon.toFixed(5)),
    lat: Number(lat.toFixed(5)),
    distanceM: Number(distanceM.toFixed(1)),
    elevationM: Number(elevationM.toFixed(1)),
  };
}

export function removeElevations(track: Track): Track {
  return track.map((points) => points.map(([lon, lat]): TrackPoint => [lon, lat]));
}

function createGeometry(track: Track): TrackGeometry {
  return track.length === 1
    ? { type: 'LineString', coordinates: track.flat() }
    : { type: 'MultiLineString', coordinates: track };
}

export function createTrailReply(placeId: string, source: TrailSource): Trail {
  const statistics = computeTrailStatistics(source.track, source);
  const { distanceKm, profile, highestPoint, lowestPoint } = statistics;
  const simplificationFactor = Math.ceil(distanceKm / FULL_DETAIL_MAX_DISTANCE_KM);
  const track = simplifyTrack(source.track, simplificationFactor);
  const hasProfile = profile.length > 0;
  const elevationSource = source.hasModelElevation ? 'model' : 'file';
  return {
    ...statistics,
    placeId,
    ways: source.ways,
    isDemo: source.isDemo ?? false,
    track: createGeometry(hasProfile ? track : removeElevations(track)),
    elevationSource: hasProfile ? elevationSource : null,
    highestPoint: highestPoint && roundProfilePoint(highestPoint),
    lowestPoint: lowestPoint && roundProfilePoint(lowestPoint),
    profile: profile.map((points) =>
      downsampleItems(points, simplificationFactor).map(roundProfilePoint),
    ),
  };
}
