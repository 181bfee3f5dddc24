import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import type { Amenity } from '@vadrouille/domain/amenities/amenity';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { isSummit } from '../../../geography/names/is-summit';
import { parseName } from '../../../geography/names/parse-name';
import { createPointIndex } from '../../../geography/point-index';
import type { Database } from '../../../infrastructure/database/database';
import { listAmenitiesInBox } from '../../amenities/amenities.service';
import { getPeakMinZoom, POINT_MIN_ZOOMS } from '../point-zooms';
import { type Landform, listHamlets, listLandforms, type MapPoint } from './map-points.repository';
import type { Viewport } from './viewport';

/** For each kind, the kinds of an extract or of the towns that are the same feature when this near. */
const DUPLICATE_RULES: Record<string, [kinds: string, distanceM: number]> = {
  peak: ['peak', 150],
  saddle: ['saddle', 150],
  waterfall: ['waterfall', 150],
  hut: ['hut shelter', 100],
  shelter: ['hut shelter', 100],
  drinking_water: ['drinking_water spring', 40],
  spring: ['drinking_water spring', 40],
  hamlet: ['city town village suburb hamlet neighborhood locality', 300],
};

/** Two points of one name are the same feature up to this distance. */
const SAME_NAME_DISTANCE_M = 1500;

/** Up to this zoom, a peak is drawn only if it is the highest within the radius. */
const PEAK_THINNING_MAX_ZOOM = 12;
const PEAK_THINNING_RADIUS_PX = 55;

/** A metre of Web Mercator on the ground, at the latitude of central France. */
const GROUND_SCALE = 0.69;

function removeMinorPeaks(points: MapPoint[], { zoom, metersPerPixel }: Viewport): MapPoint[] {
  if (zoom > PEAK_THINNING_MAX_ZOOM) return points;
  const peakIndex = createPointIndex(points.filter(({ kind }) => kind === 'peak'));
  const radiusM = PEAK_THINNING_RADIUS_PX * metersPerPixel * GROUND_SCALE;
  return points.filter((point) => {
    const isHigher = (other: MapPoint): boolean =>
      (other.elevationM ?? 0) > (point.elevationM ?? 0);
    return point.kind !== 'peak' || peakIndex.findWithin(point, radiusM, isHigher).length === 0;
  });
}

/** Spellings differ in their apostrophes and hyphens. Water points share names, such as "Source". */
function getNameKey({ kind, name }: MapPoint): string | undefined {
  if (!name || kind === 'spring' || kind === 'drinking_water') return undefined;
  return normalizeSearchText(name).replaceAll(' ', '');
}

function convertLandform(landform: Landform, zoom: number): MapPoint[] {
  const { name, category, lon, lat, isElevationEstimated } = landform;
  const elevationM = isElevationEstimated ? null : landform.elevationM;
  const point = { name, lon, lat, elevationM, population: null };
  if (category === 'lake' || category === 'waterfall') {
    return zoom >= POINT_MIN_ZOOMS[category] ? [{ ...point, kind: category }] : [];
  }
  if (isSummit(landform)) {
    return zoom >= getPeakMinZoom(landform.elevationM ?? 0) ? [{ ...point, kind: 'peak' }] : [];
  }
  const isPass = zoom >= POINT_MIN_ZOOMS.saddle && parseName(name).kind === 'pass';
  return isPass ? [{ ...point, kind: 'saddle' }] : [];
}

function convertAmenity(amenity: Amenity, zoom: number): MapPoint[] {
  const { kind: amenityKind, name = null, lon, lat, elevationM = null } = amenity;
  if (amenityKind !== 'hut' && amenityKind !== 'shelter' && amenityKind !== 'water') return [];
  const waterKind = isDrinkingWater(amenity) ? 'drinking_water' : 'spring';
  const kind = amenityKind === 'water' ? waterKind : amenityKind;
  if (zoom < POINT_MIN_ZOOMS[kind]) return [];
  return [{ kind, name, lon, lat, elevationM, population: null }];
}

/** Lists the landforms, huts, water and hamlets that `knownPoints` lack, as outside an extract. */
export async function listFallbackPoints(
  database: Database,
  bbox: BoundingBox,
  viewport: Viewport,
  knownPoints: readonly MapPoint[],
): Promise<MapPoint[]> {
  const { zoom } = viewport;
  if (zoom < getPeakMinZoom(Infinity)) return [];
  const [landforms, amenities, hamlets] = await Promise.all([
    listLandforms(database, bbox),
    zoom >= POINT_MIN_ZOOMS.hut ? listAmenitiesInBox(database, bbox) : [],
    zoom >= POINT_MIN_ZOOMS.hamlet ? listHamlets(database, bbox) : [],
  ]);
  const landformPoints = landforms.flatMap((landform) => convertLandform(landform, zoom));
  const candidates = [
    ...removeMinorPeaks(landformPoints, viewport),
    ...amenities.flatMap((amenity) => convertAmenity(amenity, zoom)),
    ...hamlets,
  ];
  const index = createPointIndex(
    [...knownPoints, ...candidates].map((point, rank) => ({ ...point, rank })),
  );
  return candidates.filter((point, candidateIndex) => {
    const [kinds = '', distanceM = 0] = DUPLICATE_RULES[point.kind] ?? [];
    const sameKinds = kinds.split(' ');
    const nameKey = getNameKey(point);
    const neighbors = index.findWithin(
      point,
      SAME_NAME_DISTANCE_M,
      ({ kind, rank }) => rank < knownPoints.length + candidateIndex && sameKinds.includes(kind),
    );
    return !neighbors.some(
      ({ point: other, distanceM: separationM }) =>
        (other.rank < knownPoints.length && separationM <= distanceM) ||
        (nameKey !== undefined && getNameKey(other) === nameKey),
    );
  });
}
