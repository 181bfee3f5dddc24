import { z } from 'zod';

import {
  type Amenity,
  type AmenityKind,
  amenitySchema,
  nearbyAmenitySchema,
} from '../amenities/amenity';
import { AMENITY_RADII_M, isDrinkingWater } from '../amenities/nearby-amenities';
import { computeDistanceM } from '../geo/coordinates';
import { createIndexedLine, listProjections } from '../navigation/indexed-line';
import { getCoordinates, type Track } from './track';

/** The distance from a track within which an amenity is along the way. */
export const TRAIL_AMENITY_RADII_M: Partial<Record<AmenityKind, number>> = {
  water: 100,
  toilets: 100,
  shelter: 150,
  hut: 200,
};

/** The distance from the start within which an amenity serves it. */
export const TRAILHEAD_RADII_M = { parking: AMENITY_RADII_M.parking, station: 2000 };

/** Two passes, or two amenities of one kind, count as one within this length of track. */
const MIN_SPACING_M = 500;

const trailAmenitySchema = amenitySchema.extend({
  trackDistanceKm: z.number().describe('From the start of the track.'),
});
export type TrailAmenity = z.infer<typeof trailAmenitySchema>;

export const trailAmenitiesSchema = z.object({
  items: z
    .array(trailAmenitySchema)
    .describe('Water, toilets, huts and shelters in the order of the track, once for each pass.'),
  parking: nearbyAmenitySchema.nullable().describe('The nearest to the start.'),
  station: nearbyAmenitySchema.nullable().describe('The nearest to the start.'),
});
export type TrailAmenities = z.infer<typeof trailAmenitiesSchema>;

/** Every hut has its own group. Drinking water never hides behind water of unknown quality. */
function getGroupKey(amenity: Amenity): string {
  return amenity.kind === 'hut' ? amenity.id : `${amenity.kind} ${isDrinkingWater(amenity)}`;
}

function listPasses(track: Track, amenities: readonly Amenity[]): TrailAmenity[] {
  const candidates = amenities.filter(
    ({ kind, isDrinkable }) =>
      kind in TRAIL_AMENITY_RADII_M && (kind !== 'water' || isDrinkable !== false),
  );
  if (candidates.length === 0) return [];
  const line = createIndexedLine(track);
  const passes = candidates
    .flatMap((amenity) =>
      listProjections(line, amenity, TRAIL_AMENITY_RADII_M[amenity.kind] ?? 0).map(
        ({ distanceM, offsetM }) => ({ amenity, distanceM, offsetM }),
      ),
    )
    .sort((left, right) => left.offsetM - right.offsetM || left.distanceM - right.distanceM);

  const keptDistancesM = new Map<string, number[]>();
  return passes
    .filter(({ amenity, distanceM }) => {
      const distancesM = keptDistancesM.get(getGroupKey(amenity)) ?? [];
      if (distancesM.some((keptM) => Math.abs(keptM - distanceM) < MIN_SPACING_M)) return false;
      keptDistancesM.set(getGroupKey(amenity), [...distancesM, distanceM]);
      return true;
    })
    .sort((left, right) => left.distanceM - right.distanceM)
    .map(({ amenity, distanceM }) => ({
      ...amenity,
      trackDistanceKm: Math.round(distanceM / 10) / 100,
    }));
}

/** Selects those of `amenities` that serve `track`. Water known to be unsafe is left out. */
export function selectTrailAmenities(track: Track, amenities: readonly Amenity[]): TrailAmenities {
  const start = getCoordinates(track[0]![0]!);
  const findNearest = (kind: keyof typeof TRAILHEAD_RADII_M): TrailAmenities['parking'] =>
    amenities
      .filter((amenity) => amenity.kind === kind)
      .map((amenity) => ({ ...amenity, distanceM: Math.round(computeDistanceM(start, amenity)) }))
      .filter(({ distanceM }) => distanceM <= TRAILHEAD_RADII_M[kind])
      .sort((left, right) => left.distanceM - right.distanceM)[0] ?? null;
  return {
    items: listPasses(track, amenities),
    parking: findNearest('parking'),
    station: findNearest('station'),
  };
}
