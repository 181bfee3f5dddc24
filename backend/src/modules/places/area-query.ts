import { TRAVEL_REGION_EXTENTS } from '@vadrouille/domain/places/travel-regions';
import { separateCategoryWords } from '@vadrouille/domain/search/category-words';
import { extractSearchTerms, stemWords } from '@vadrouille/domain/search/search-terms';

import { listDepartments } from '../../geography/departments';
import { buildDepartmentLexeme } from '../../infrastructure/search/search-vector';
import { buildMatchQuery } from '../../infrastructure/search/text-query';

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
 * Returns a `tsquery` literal if `words` are the whole name of a department or region, with optional
 * category words: "cascade jura". As ordinary words, "saint" would match all of Seine-Saint-Denis.
 */
export function buildAreaQuery(words: readonly string[]): string | undefined {
  const { categoryWords, otherWords } = separateCategoryWords(words);
  const codes = DEPARTMENT_CODES_BY_AREA_NAME.get(stemWords(otherWords).join(' '));
  if (!codes) return undefined;
  const areaQuery = `(${[...codes].map(buildDepartmentLexeme).join(' | ')})`;
  if (categoryWords.length === 0) return areaQuery;
  return `${areaQuery} & ${buildMatchQuery(categoryWords, { fields: ['category'], prefixFields: [] })}`;
}
