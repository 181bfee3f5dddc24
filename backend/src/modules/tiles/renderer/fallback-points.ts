import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import type { Amenity } from '@vadrouille/domain/amenities/amenity';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';

import { isSummit } from '../../../geography/names/is-summit';
import { parseName } from '../../../geography/names/parse-name';
import { createPointIndex } from '../../../geography/point-index';
import type { Database } from '../../../infrastructure/database/database';
import { listAmenitiesInBox } from '../../amenities/amenities.service';
import { getPeakMinZoom, POINT_MIN_ZOOMS } from '../point-zooms';
import { type Landform, listHamlets, listLandforms, type MapPoint } from './map-points.repository';

/** For each kind, the kinds of an extract or of the towns that are the same feature when this near. */
const DUPLICATE_RULES: Record<string, [kinds: string, distanceM: number]> = {
  peak: ['peak', 150],
  saddle: ['saddle', 150],
  hut: ['hut shelter', 100],
  shelter: ['hut shelter', 100],
  drinking_water: ['drinking_water spring', 40],
  spring: ['drinking_water spring', 40],
  hamlet: ['city town village suburb hamlet neighborhood locality', 300],
};

/** Two points of one name are the same feature up to this distance. */
const SAME_NAME_DISTANCE_M = 1500;

function convertLandform(landform: Landform, zoom: number): MapPoint[] {
  const { name, lon, lat, isElevationEstimated } = landform;
  const elevationM = isElevationEstimated ? null : landform.elevationM;
  const point = { name, lon, lat, elevationM, population: null };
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

/** Lists the summits, passes, huts, water and hamlets that `knownPoints` lack, as outside extracts. */
export async function listFallbackPoints(
  database: Database,
  bbox: BoundingBox,
  zoom: number,
  knownPoints: readonly MapPoint[],
): Promise<MapPoint[]> {
  if (zoom < getPeakMinZoom(Infinity)) return [];
  const [landforms, amenities, hamlets] = await Promise.all([
    listLandforms(database, bbox),
    zoom >= POINT_MIN_ZOOMS.hut ? listAmenitiesInBox(database, bbox) : [],
    zoom >= POINT_MIN_ZOOMS.hamlet ? listHamlets(database, bbox) : [],
  ]);
  const knownIndex = createPointIndex(knownPoints);
  return [
    ...landforms.flatMap((landform) => convertLandform(landform, zoom)),
    ...amenities.flatMap((amenity) => convertAmenity(amenity, zoom)),
    ...hamlets,
  ].filter((point) => {
    const [kinds = '', distanceM = 0] = DUPLICATE_RULES[point.kind] ?? [];
    const sameKinds = kinds.split(' ');
    const isSameKind = ({ kind }: MapPoint): boolean => sameKinds.includes(kind);
    const isNamesake = (other: MapPoint): boolean =>
      point.name !== null && other.name === point.name && isSameKind(other);
    return (
      knownIndex.findWithin(point, distanceM, isSameKind).length === 0 &&
      knownIndex.findWithin(point, SAME_NAME_DISTANCE_M, isNamesake).length === 0
    );
  });
}
