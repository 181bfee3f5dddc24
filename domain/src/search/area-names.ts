import { listDepartments } from '../places/departments';
import { TRAVEL_REGION_EXTENTS } from '../places/travel-regions';
import { separateCategoryWords } from './category-words';
import { extractSearchTerms, stemWords } from './search-terms';

function indexDepartmentCodes(): Map<string, Set<string>> {
  const codesByAreaName = new Map<string, Set<string>>();
  const addCode = (areaName: string, code: string): void => {
    const key = extractSearchTerms(areaName).join(' ');
    codesByAreaName.set(key, (codesByAreaName.get(key) ?? new Set<string>()).add(code));
  };
  for (const { code, name, region } of listDepartments()) {
    addCode(name, code);
    addCode(region, code);
  }
  // The id of a travel region is its English name.
  for (const [regionId, extent] of Object.entries(TRAVEL_REGION_EXTENTS)) {
    if (!('departmentCodes' in extent)) continue;
    for (const code of extent.departmentCodes) addCode(regionId, code);
  }
  return codesByAreaName;
}

const DEPARTMENT_CODES_BY_AREA_NAME = indexDepartmentCodes();

/**
 * Reads `words` that are the whole name of a department or region, with optional
 * category words: "cascade jura". As ordinary words, "saint" would match all of Seine-Saint-Denis.
 */
export function parseAreaQuery(
  words: readonly string[],
): { departmentCodes: string[]; categoryWords: string[] } | undefined {
  const { categoryWords, otherWords } = separateCategoryWords(words);
  const codes = DEPARTMENT_CODES_BY_AREA_NAME.get(stemWords(otherWords).join(' '));
  return codes && { departmentCodes: [...codes], categoryWords };
}
