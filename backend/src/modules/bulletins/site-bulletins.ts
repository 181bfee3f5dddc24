import type { Bulletin, BulletinKind, BulletinReport } from '@vadrouille/domain/bulletins/bulletin';
import { clampValue } from '@vadrouille/domain/math/clamp-value';
import type { PlaceCategory } from '@vadrouille/domain/places/category';
import { findDepartment } from '@vadrouille/domain/places/departments';
import { greatest, least } from 'd3-array';

import { computeSeaDistanceM } from '../../geography/shorelines';
import { decodeTrack } from '../../geography/track-codec';
import { splitBatches } from '../../infrastructure/split-batches';
import type { SitePoint, BulletinSite, ZoneCrossing } from './bulletins.repository';
import type { BulletinsTable } from './bulletins.tables';

const PUBLISHER_URLS: Record<BulletinKind, string> = {
  vigilance: 'https://vigilance.meteofrance.fr/fr',
  fire: 'https://meteofrance.com/meteo-des-forets',
  avalanche: 'https://meteofrance.com/meteo-montagne',
};

/** A vigilance for waves concerns only the places this near the sea. */
const COAST_MAX_DISTANCE_M = 1500;

/** A massif's outline includes its valleys and towns, which the bulletin does not rate. */
const AVALANCHE_MIN_ELEVATION_M = 900;
const TOWN_CATEGORIES: readonly PlaceCategory[] = ['museum', 'market', 'village'];
// prettier-ignore
const MASSIF_DEPARTMENT_CODES = [
  '04', '05', '06', '09', '11', '26', '2A', '2B', '31', '38', '64', '65', '66', '73', '74',
];

// prettier-ignore
const WOODLAND_CATEGORIES: readonly PlaceCategory[] = [
  'trail', 'natural_site', 'panorama', 'viewpoint', 'waterfall', 'lake', 'cave',
];
/** Such a beach is reached through scrub or forest. */
const WILD_BEACH_NAME = /calanque|crique/i;

const STRETCH_LENGTH_KM = 1;
const STRETCH_COUNT_RANGE = [4, 200] as const;

/** A zone whose bulletins of one kind concern a site. */
export interface SiteZone extends Partial<Pick<ZoneCrossing, 'minElevationM' | 'maxElevationM'>> {
  kind: BulletinKind;
  /** Null for a mountain whose massif is unknown. */
  code: string | null;
  name: string | null;
}

/** Samples a hike at the lowest and the highest point of each stretch. */
export function listSitePoints(site: BulletinSite, siteIndex: number): SitePoint[] {
  if (!site.trackData) return [{ ...site, siteIndex }];
  const points = decodeTrack(site.trackData).track.flat();
  const stretchCount = clampValue(
    (site.distanceKm ?? 0) / STRETCH_LENGTH_KM,
    ...STRETCH_COUNT_RANGE,
  );
  return splitBatches(points, Math.ceil(points.length / stretchCount))
    .flatMap((stretch) =>
      [least, greatest].map((select) => select(stretch, (point) => point[2] ?? -Infinity)!),
    )
    .map(([lon, lat, elevationM = null]) => ({ siteIndex, lon, lat, elevationM }));
}

function listAvalancheZones(
  site: BulletinSite,
  points: readonly SitePoint[],
  crossings: readonly ZoneCrossing[],
  hasMassifs: boolean,
): SiteZone[] {
  if (TOWN_CATEGORIES.includes(site.category)) return [];
  if (hasMassifs) {
    return crossings
      .filter(({ kind }) => kind === 'massif')
      .filter(({ maxElevationM }) => (maxElevationM ?? Infinity) >= AVALANCHE_MIN_ELEVATION_M)
      .map((crossing) => ({ ...crossing, kind: 'avalanche' }));
  }
  // A private track has no department of its own.
  const departmentCode =
    site.departmentCode ?? crossings.find(({ kind }) => kind === 'department')?.code;
  const isMountain =
    MASSIF_DEPARTMENT_CODES.includes(departmentCode ?? '') &&
    [site, ...points].some(({ elevationM }) => (elevationM ?? 0) >= AVALANCHE_MIN_ELEVATION_M);
  return isMountain ? [{ kind: 'avalanche', code: null, name: null }] : [];
}

/** `points` and `crossings` are those of `site`. */
export function listSiteZones(
  site: BulletinSite,
  points: readonly SitePoint[],
  crossings: readonly ZoneCrossing[],
  hasMassifs: boolean,
): SiteZone[] {
  // The department of any other place follows its commune, which outranks a simplified outline.
  const crossedCodes = crossings.filter(({ kind }) => site.trackData && kind === 'department');
  const departments = [...new Set([site.departmentCode, ...crossedCodes.map(({ code }) => code)])]
    .map(findDepartment)
    .filter((department) => department !== undefined);
  const isWoodland =
    WOODLAND_CATEGORIES.includes(site.category) ||
    (site.category === 'beach' && WILD_BEACH_NAME.test(site.name));
  const kinds: BulletinKind[] = isWoodland ? ['vigilance', 'fire'] : ['vigilance'];
  const zones = kinds.flatMap((kind): SiteZone[] =>
    departments.length > 0
      ? departments.map(({ code, name }) => ({ kind, code, name }))
      : [{ kind, code: null, name: null }],
  );
  return [...zones, ...listAvalancheZones(site, points, crossings, hasMassifs)];
}

function convertRow(row: BulletinsTable, ratings: Bulletin['ratings']): Bulletin {
  return {
    kind: row.kind,
    zoneName: row.zoneName,
    issuedAt: row.issuedAt.toISOString(),
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    ratings,
    url: PUBLISHER_URLS[row.kind],
    isDemo: row.isDemo,
  };
}

/** Keeps the ratings of `rows` that apply to the zones, the altitudes and the shore of a site. */
export function createBulletinReport(
  rows: readonly BulletinsTable[],
  zones: readonly SiteZone[],
  points: readonly SitePoint[],
): BulletinReport {
  let isCoastal: boolean | undefined;
  const checkIsCoastal = (): boolean =>
    (isCoastal ??= points.some((point) => computeSeaDistanceM(point) <= COAST_MAX_DISTANCE_M));

  const bulletins = zones.flatMap(({ kind, code, name, minElevationM, maxElevationM }) =>
    rows
      .filter((row) => row.kind === kind && row.zoneCode === code)
      .map((row) => {
        const ratings = row.ratings.filter(
          ({ aboveM = -Infinity, belowM = Infinity, phenomenon }) =>
            (maxElevationM ?? Infinity) >= aboveM &&
            (minElevationM ?? -Infinity) <= belowM &&
            (phenomenon !== 'waves' || checkIsCoastal()),
        );
        return convertRow({ ...row, zoneName: name ?? row.zoneName }, ratings);
      }),
  );
  return {
    bulletins: bulletins.filter(({ ratings }) => ratings.length > 0),
    coverage: zones.map(({ kind, name }) => ({ kind, zoneName: name, url: PUBLISHER_URLS[kind] })),
  };
}
