import { computeBoundingBox, type Coordinates, isInBoundingBox } from '../geo/coordinates';
import { listDepartments } from '../places/departments';
import type { PlaceSummary } from '../places/place';
import { normalizeSearchText } from '../search/normalize-search-text';
import type { Town } from '../towns/town';
import { type Area, type AreaKind, type AreaSite, isInArea } from './area';
import { type AreaReference, createAreaReference, createTownReference } from './area-reference';
import { listAreas } from './area-table';

const MAX_OVERLAPPING_AREA_COUNT = 12;
/** The overlap of two areas is measured on about this many places. */
const SAMPLE_SIZE = 500;
/** A smaller share of the places is an effect of the approximate outlines. */
const MIN_OVERLAP_SHARE = 0.01;
const MIN_OVERLAP_COUNT = 3;

const ADMINISTRATIVE_KINDS: readonly AreaKind[] = ['department', 'region'];

function computeBoxSize({ polygon = [] }: Area): number {
  const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(polygon);
  return (maxLon - minLon) * (maxLat - minLat);
}

/** Smallest first. */
const OUTLINED_AREAS = listAreas()
  .flatMap((area) => (area.polygon ? { area, bbox: computeBoundingBox(area.polygon) } : []))
  .sort((left, right) => computeBoxSize(left.area) - computeBoxSize(right.area));

function listOutlinedAreas(site: AreaSite): Area[] {
  return OUTLINED_AREAS.filter(
    ({ area, bbox }) => isInBoundingBox(site, bbox) && isInArea(site, area),
  ).map(({ area }) => area);
}

/** Lists the outlined areas of `site`, smallest first, then its department and region. */
export function listContainingAreas(
  site: Coordinates & { department: string | null },
): AreaReference[] {
  const departmentCode = listDepartments().find(({ name }) => name === site.department)?.code;
  const areaSite = { ...site, departmentCode: departmentCode ?? null };
  const administrativeAreas = ADMINISTRATIVE_KINDS.flatMap((kind) =>
    listAreas().filter((area) => area.kind === kind && isInArea(areaSite, area)),
  );
  return [...listOutlinedAreas(areaSite), ...administrativeAreas].map(createAreaReference);
}

/** The gazetteer and the register of communes often differ by an article. */
function normalizeTownName(name: string): string {
  return normalizeSearchText(name).replace(/^(l|la|le|les) /, '');
}

/** Lists the commune of `place` if it is among `towns`, then the areas that contain `place`. */
export function listPlaceAreaReferences(
  place: Pick<PlaceSummary, 'lat' | 'lon' | 'commune' | 'department'>,
  towns: readonly Town[],
): AreaReference[] {
  const communeName = normalizeTownName(place.commune ?? '');
  const town = towns.find(
    ({ name, department }) =>
      department === place.department && normalizeTownName(name) === communeName,
  );
  return [...(town ? [createTownReference(town)] : []), ...listContainingAreas(place)];
}

/** Lists the other outlined areas that contain the most of `sites`, which are those of `area`. */
export function listOverlappingAreas(area: Area, sites: readonly AreaSite[]): AreaReference[] {
  const step = Math.ceil(sites.length / SAMPLE_SIZE);
  const sample = [...sites]
    .sort((left, right) => left.lat - right.lat)
    .filter((_site, index) => index % step === 0);
  const counts = new Map<Area, number>();
  for (const other of sample.flatMap(listOutlinedAreas)) {
    if (other !== area) counts.set(other, (counts.get(other) ?? 0) + 1);
  }
  const minCount = Math.max(MIN_OVERLAP_COUNT, sample.length * MIN_OVERLAP_SHARE);
  return [...counts]
    .filter(([, count]) => count >= minCount)
    .sort((left, right) => right[1] - left[1])
    .slice(0, MAX_OVERLAPPING_AREA_COUNT)
    .map(([other]) => createAreaReference(other));
}
