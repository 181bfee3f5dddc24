import { findDepartment } from '@vadrouille/domain/places/departments';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { CommunesTable, GeoNamesEntry, TownsTable } from './towns.tables';

/** Historical, abandoned and destroyed settlements. */
const FORMER_TOWN_CODES = new Set(['PPLH', 'PPLCH', 'PPLQ', 'PPLW']);

/** A town's position is its centre, so it is preferred to the commune of the same name. */
function comparePreference(left: GeoNamesEntry, right: GeoNamesEntry): number {
  return (
    Number(left.featureCode === 'ADM4') - Number(right.featureCode === 'ADM4') ||
    right.population - left.population ||
    left.id - right.id
  );
}

/** GeoNames often has the article on only one of the town and its commune. */
function buildTownKey(departmentCode: string | null, name: string): string {
  return `${departmentCode}/${normalizeSearchText(name).replace(/^(l|la|le|les) /, '')}`;
}

/** Selects what the town search offers among populated entries: each commune and town, once. */
export function selectTowns(
  entries: readonly GeoNamesEntry[],
  communes: readonly CommunesTable[],
): TownsTable[] {
  const townsByKey = new Map<string, TownsTable>();
  const candidates = entries
    .filter(({ featureCode }) => !FORMER_TOWN_CODES.has(featureCode))
    .sort(comparePreference);
  for (const { id, name, lat, lon, population, elevationM, departmentCode } of candidates) {
    const key = buildTownKey(departmentCode, name);
    if (townsByKey.has(key)) continue;
    const department = findDepartment(departmentCode ?? '')?.name ?? null;
    townsByKey.set(key, { id, name, department, lat, lon, population, elevationM });
  }
  for (const { name, departmentCode, postcodes, formerNames } of communes) {
    const findTown = (townName: string): TownsTable | undefined =>
      townsByKey.get(buildTownKey(departmentCode, townName));
    const town = [name, ...formerNames].map(findTown).find(Boolean);
    if (town)
      town.aliases = [...postcodes, ...[name, ...formerNames].filter((other) => !findTown(other))];
  }
  return [...townsByKey.values()];
}
