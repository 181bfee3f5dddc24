import { listDepartments } from '../places/departments';
import {
  isInTravelRegion,
  type RegionSite,
  TRAVEL_REGION_EXTENTS,
  type TravelRegionId,
} from '../places/travel-regions';
import { separateCategoryWords } from './category-words';
import { extractSearchTerms, stemWords, STOP_WORDS } from './search-terms';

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
 * The regions that follow no department. The keys have no stop words, and are not stemmed, since
 * "Lac de l'Alpe" is a name.
 */
const REGION_IDS_BY_NAME = new Map<string, TravelRegionId>([
  ['pyrenees', 'pyrenees'],
  ['alpes', 'alps'],
  ['alps', 'alps'],
  ['french alps', 'alps'],
  ['cote azur', 'riviera'],
  ['riviera', 'riviera'],
  ['french riviera', 'riviera'],
  ['val loire', 'loire_valley'],
  ['vallee loire', 'loire_valley'],
  ['loire valley', 'loire_valley'],
]);
const OUTLINED_REGION_IDS = [...new Set(REGION_IDS_BY_NAME.values())];

/** Lists the department code and the outlined regions of `site`. Search vectors store the result. */
export function listAreaCodes(site: RegionSite): string[] {
  const regionIds = OUTLINED_REGION_IDS.filter((regionId) => isInTravelRegion(site, regionId));
  return site.departmentCode ? [site.departmentCode, ...regionIds] : regionIds;
}

/**
 * Reads `words` that are the whole name of a department or region, with optional
 * category words: "cascade jura". As ordinary words, "saint" would match all of Seine-Saint-Denis.
 */
export function parseAreaQuery(
  words: readonly string[],
): { areaCodes: string[]; categoryWords: string[] } | undefined {
  const { categoryWords, otherWords } = separateCategoryWords(words);
  const regionName = otherWords.filter((word) => !STOP_WORDS.has(word)).join(' ');
  const regionId = REGION_IDS_BY_NAME.get(regionName);
  if (regionId) return { areaCodes: [regionId], categoryWords };
  const codes = DEPARTMENT_CODES_BY_AREA_NAME.get(stemWords(otherWords).join(' '));
  return codes && { areaCodes: [...codes], categoryWords };
}
