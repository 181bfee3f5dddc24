import { findDepartment } from '@vadrouille/domain/places/departments';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import type { GeoNamesEntry, TownsTable } from './towns.tables';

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

/** Selects what the town search offers among populated entries: each commune and town, once. */
export function selectTowns(entries: readonly GeoNamesEntry[]): TownsTable[] {
  const townsByKey = new Map<string, TownsTable>();
  const candidates = entries
    .filter(({ featureCode }) => !FORMER_TOWN_CODES.has(featureCode))
    .sort(comparePreference);
  for (const { id, name, lat, lon, population, elevationM, departmentCode } of candidates) {
    // GeoNames often has the article on only one of the town and its commune.
    const key = `${departmentCode}/${normalizeSearchText(name).replace(/^(l|la|le|les) /, '')}`;
    if (townsByKey.has(key)) continue;
    const department = findDepartment(departmentCode ?? '')?.name ?? null;
    townsByKey.set(key, { id, name, department, lat, lon, population, elevationM });
  }
  return [...townsByKey.values()];
}
