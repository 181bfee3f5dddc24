import { computeDistanceM, type Coordinates } from '../geo/coordinates';
import type { PlaceCategory } from '../places/category';
import { isPopularPlace } from '../places/ranking';
import { isCategoryTerm } from './category-words';
import { splitSearchWords } from './normalize-search-text';
import { buildNameKey } from './query-operands';
import type { QueryPart } from './query-part';
import { listSubjectCategories } from './question';
import { extractSearchTerms, isPluralWord, stemWords, STOP_WORDS } from './search-terms';
import { type LocationPart, POSTCODE_PATTERN } from './select-location';

/** A name with fewer matches, none of them popular, may be that of a town to search around. */
export const MATCH_SAMPLE_SIZE = 20;

/** A place within this distance of a town belongs to that town rather than to a namesake. */
const SAME_LOCATION_MAX_DISTANCE_M = 25_000;

export interface PlaceMatch extends Coordinates {
  id: string;
  name: string;
  category: PlaceCategory;
  popularity: number;
  /** True when the searched words are the whole of one of its names. */
  isExactName: boolean;
}

function hasKind(parts: readonly QueryPart[], ...kinds: QueryPart['kind'][]): boolean {
  return parts.some(({ kind }) => kinds.includes(kind));
}

function getNameKey({ name }: PlaceMatch): string {
  return buildNameKey(splitSearchWords(name));
}

/** True when `words` are the name but for its articles: "château annecy". */
export function hasSameTerms(place: PlaceMatch, words: readonly string[]): boolean {
  const nameWords = splitSearchWords(place.name);
  return (
    stemWords(nameWords).sort().join() === stemWords(words).sort().join() &&
    (!words.some(isPluralWord) || nameWords.some(isPluralWord))
  );
}

/** True when `words` are a name whatever towns exist. `matches` are their first results as a name. */
export function isEvidentName(
  words: readonly string[],
  parts: readonly QueryPart[],
  matches: readonly PlaceMatch[],
): boolean {
  const [first] = matches;
  if (!first || words.some((word) => POSTCODE_PATTERN.test(word))) return false;
  const exactMatches = matches.filter(({ isExactName }) => isExactName);
  if (exactMatches.some(isPopularPlace)) return true;
  if (parts.every(({ kind }) => kind === 'words')) {
    return (
      matches.length >= MATCH_SAMPLE_SIZE || matches.some(isPopularPlace) || exactMatches.length > 0
    );
  }
  if (parts.every(({ kind }) => kind === 'filler' || kind === 'locative'))
    return words.length === 1 || exactMatches.length > 0;
  const isDescriptive =
    !hasKind(parts, 'words') && (parts.length === 1 || hasKind(parts, 'how', 'when', 'locative'));
  if (exactMatches.length > 0 && !isDescriptive) return true;
  // The last word of "château de cha" is unfinished.
  const key = buildNameKey(words);
  const lastParts = parts.filter(({ endIndex }) => endIndex === words.length);
  const endsWithCondition = hasKind(lastParts, 'what', 'area', 'how', 'when');
  const isUnfinished =
    getNameKey(first).startsWith(key) && !`${getNameKey(first)}_`.startsWith(`${key}_`);
  return isUnfinished && !endsWithCondition && words.some((word) => STOP_WORDS.has(word));
}

/** True when `first`, the best match of `words` as a name, is likelier than their reading as `parts`. */
export function isLikelierName(
  words: readonly string[],
  parts: readonly QueryPart[],
  first: PlaceMatch,
  locationPart?: LocationPart,
): boolean {
  const isNameStart = getNameKey(first).startsWith(buildNameKey(words));
  if (hasKind(parts, 'words')) {
    const categories = listSubjectCategories(parts);
    const isOtherCategory = !categories.includes(first.category);
    if (isNameStart || (isOtherCategory && isPopularPlace(first))) return true;
    // Its commune is the town that the text names: "musée picasso antibes".
    if (locationPart && !isOtherCategory) return true;
    if (categories.length === 0 && !hasKind(parts, 'how', 'when')) return true;
  }
  if (!locationPart) return hasSameTerms(first, words) && isPopularPlace(first) && parts.length > 1;
  if (computeDistanceM(first, locationPart.location) <= SAME_LOCATION_MAX_DISTANCE_M) return false;
  if (locationPart.isCertain) return hasSameTerms(first, words) && isPopularPlace(first);
  // "cascade hérisson" is the waterfall of that name, not those around the village of Hérisson.
  const nameTerms = extractSearchTerms(first.name);
  return (
    isNameStart ||
    stemWords(words).every((term) => nameTerms.includes(term) || isCategoryTerm(term))
  );
}
