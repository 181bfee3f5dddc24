import { findNameMatch } from '../search/find-name-match';
import { normalizeSearchText } from '../search/normalize-search-text';
import type { Town } from '../towns/town';
import { type Area, listAreaNames } from './area';
import { type AreaReference, createAreaReference, createTownReference } from './area-reference';
import { listAreas } from './area-table';

export const AREA_SUGGESTION_COUNT = 4;

/** An area ranks as a town with this `sortKey`: its population, multiplied by how it matches. */
const AREA_SCORES = {
  exactName: 50_000_000,
  nameStart: 300_000,
  laterWord: 100_000,
  alias: 20_000,
};

const MIN_ALIAS_TEXT_LENGTH = 5;

/** The words before the distinctive part of a name: "Massif des" Maures. */
const GENERIC_START_PATTERN =
  /^((parc|naturel|regional|national|massif|vallees?|gorges|ile|presqu|pays|monts|de|des|du|d|la|les?|l) )+/;

const NAMED_AREAS = listAreas().map((area) => ({
  area,
  names: listAreaNames(area).map((name) => {
    const fullName = normalizeSearchText(name);
    const isAlias = name !== area.name.fr && name !== area.name.en;
    return { fullName, shortName: fullName.replace(GENERIC_START_PATTERN, ''), isAlias };
  }),
}));

function scoreName(
  { fullName, shortName, isAlias }: (typeof NAMED_AREAS)[number]['names'][number],
  text: string,
  normalizedText: string,
): number {
  // This test is much faster than `findNameMatch`, and rejects almost every name.
  if (!fullName.includes(normalizedText) && !fullName.includes(text.toLowerCase())) return 0;
  if (fullName === normalizedText) return AREA_SCORES.exactName;
  const wordIndex = findNameMatch(fullName, text);
  if (wordIndex < 0) return 0;
  // The suggestion shows the main name, whose link with the start of an alias is not evident.
  if (isAlias && normalizedText.length < MIN_ALIAS_TEXT_LENGTH) return 0;
  if (findNameMatch(shortName, text) === 0) return AREA_SCORES.nameStart;
  if (isAlias) return AREA_SCORES.alias;
  return wordIndex === 0 ? AREA_SCORES.nameStart : AREA_SCORES.laterWord;
}

/** Paris is both a town and a department. */
function isSameAsTown({ name }: Area, towns: readonly Town[]): boolean {
  return towns.some((town) => town.name === name.fr && town.department === name.fr);
}

/** Merges the areas whose name is typed in `text` with `towns`, which already match it. */
export function suggestAreas(
  text: string,
  towns: readonly (Town & { sortKey: number })[],
  isAvailable: (area: Area) => boolean = () => true,
): AreaReference[] {
  const normalizedText = normalizeSearchText(text);
  const areaMatches = NAMED_AREAS.map(({ area, names }) => ({
    area,
    score: Math.max(...names.map((name) => scoreName(name, text, normalizedText))),
  })).filter(({ area, score }) => score > 0 && !isSameAsTown(area, towns) && isAvailable(area));
  return [
    // Of two areas, the shorter name is the nearer to the text.
    ...areaMatches.map(({ area, score }) => ({
      reference: createAreaReference(area),
      score: score - area.name.fr.length,
    })),
    // The districts of a city, such as "Paris 15 Vaugirard", need their number.
    ...towns
      .filter(({ name }) => /\d/.test(text) || !/\d/.test(name))
      .map((town) => ({ reference: createTownReference(town), score: town.sortKey })),
  ]
    .sort((left, right) => right.score - left.score)
    .slice(0, AREA_SUGGESTION_COUNT)
    .map(({ reference }) => reference);
}
