import { computeDistanceM, type Coordinates } from '@vadrouille/domain/geo/coordinates';

/** Every way with an end this near to a site takes its tags. */
const SITE_RADIUS_M = 1000;

const RESTRICTED_SITES: (Coordinates & { name: string; tags: Record<string, string> })[] = [
  {
    name: 'Col du Galibier',
    lon: 6.4078,
    lat: 45.064,
    tags: { 'access:conditional': 'no @ (Nov-May)' },
  },
  { name: 'Passage du Gois', lon: -2.127, lat: 46.93, tags: { tidal: 'yes' } },
];

/** The toll motorway has an interchange at the junction nearest to each. */
export const MOTORWAY_TOWNS = [
  { name: 'Annecy', lon: 6.11, lat: 45.9 },
  { name: 'Lyon', lon: 4.84, lat: 45.76 },
  { name: 'Paris', lon: 2.35, lat: 48.85 },
];
export const MOTORWAY_TAGS = { highway: 'motorway', oneway: 'no', toll: 'yes', maxspeed: '130' };

export function findRestrictionTags(ends: Coordinates[]): Record<string, string> | undefined {
  return RESTRICTED_SITES.find((site) =>
    ends.some((end) => computeDistanceM(end, site) <= SITE_RADIUS_M),
  )?.tags;
}
