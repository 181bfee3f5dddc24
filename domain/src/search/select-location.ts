import { isInArea } from '../areas/area';
import { findArea } from '../areas/area-table';
import { computeDistanceM } from '../geo/coordinates';
import { POPULAR_PLACE_MIN_POPULARITY } from '../places/ranking';
import { splitSearchWords } from './normalize-search-text';
import { buildNameKey } from './query-operands';
import {
  countTokens,
  isContaining,
  isOverlapping,
  listRanges,
  listWords,
  type Location,
  type QueryPart,
  type Token,
  type TokenRange,
} from './query-part';
import { STOP_WORDS } from './search-terms';

const NAME_MAX_LENGTH = 7;

/** From this population, a town's name means the town rather than a word of another name. */
export const MAJOR_TOWN_MIN_POPULATION = 5000;
/** From this population, a town prevails over the department of the same name. */
export const CITY_MIN_POPULATION = 20_000;

/** Among towns of one name, each counts as its population, raised for its whole name and its sights. */
const WHOLE_NAME_FACTOR = 2;
const FAMOUS_TOWN_BONUS = 30_000;
const SIGHT_BONUS_FACTOR = 20;
const SAME_TOWN_MAX_DISTANCE_M = 8000;

/** Of two names of equal length, the later is the location, unless the earlier weighs this much more. */
const EARLIER_NAME_FACTOR = 10;

export const POSTCODE_PATTERN = /^\d{5}$/;

/** The first words of too many towns to mean one of them. */
const GENERIC_START_PATTERN =
  /^(saints?|saintes?|mont|pont|port|val|notre|notre_dame|fort|bois|roche|tour|haute?s?|basses?|bas|ville)$/;

export interface LocationPart extends QueryPart {
  location: Location;
  /** True when the words cannot be part of another name: a large town, or one after "près de". */
  isCertain: boolean;
}

interface Candidate extends LocationPart {
  weight: number;
  isAnnounced: boolean;
  isPostcode: boolean;
}

function isAnnounced(
  tokens: readonly Token[],
  parts: readonly QueryPart[],
  range: TokenRange,
): boolean {
  const previous = parts.filter(({ endIndex }) => endIndex <= range.startIndex).at(-1);
  const stopWords = listWords(tokens, {
    startIndex: previous?.endIndex ?? 0,
    endIndex: range.startIndex,
  });
  return (
    previous?.kind === 'locative' || stopWords.some((word) => ['a', 'in', 'at'].includes(word))
  );
}

function hasProperNoun(range: TokenRange, parts: readonly QueryPart[]): boolean {
  return parts.some(
    (part) => (part.kind === 'words' || part.kind === 'area') && isOverlapping(range, part),
  );
}

/** Lists the ranges that may name a location. None cuts the name of an area. */
export function listLocationRanges(
  tokens: readonly Token[],
  parts: readonly QueryPart[],
): TokenRange[] {
  return listRanges(tokens.length, NAME_MAX_LENGTH).filter((range) => {
    const words = listWords(tokens, range);
    const overlaps = parts.filter((part) => isOverlapping(range, part));
    return (
      !STOP_WORDS.has(words[0]!) &&
      !STOP_WORDS.has(words.at(-1)!) &&
      (POSTCODE_PATTERN.test(words.join(' ')) || !/\d/.test(words.join(''))) &&
      !GENERIC_START_PATTERN.test(buildNameKey(words)) &&
      overlaps.every(({ kind }) => kind !== 'locative') &&
      (hasProperNoun(range, parts) || isAnnounced(tokens, parts, range)) &&
      overlaps.every((part) => part.kind !== 'area' || isContaining(range, part))
    );
  });
}

function hasWholeName({ name, aliases = [] }: Location, key: string): boolean {
  return [name, ...aliases].some((text) => buildNameKey(splitSearchWords(text)) === key);
}

function weighTown(
  town: Location,
  key: string,
  locations: readonly Location[],
): number | undefined {
  const nameKey = buildNameKey(splitSearchWords(town.name));
  const population = (town.population ?? 0) + 1;
  const namedSights = locations.filter(
    (place) =>
      place.popularity !== undefined &&
      computeDistanceM(place, town) <= SAME_TOWN_MAX_DISTANCE_M &&
      `_${buildNameKey(splitSearchWords(place.name))}_`.includes(`_${key}_`),
  );
  const fame = Math.max(0, ...namedSights.map(({ popularity = 0 }) => popularity));
  const bonus =
    fame >= POPULAR_PLACE_MIN_POPULARITY ? FAMOUS_TOWN_BONUS + fame : fame * SIGHT_BONUS_FACTOR;
  const weight = population + bonus;
  if (hasWholeName(town, key)) return population * WHOLE_NAME_FACTOR + bonus;
  if (!nameKey.startsWith(`${key}_`)) return undefined;
  // "Sarlat" is Sarlat-la-Canéda and "Chamonix" is Chamonix-Mont-Blanc.
  const nextWord = nameKey.slice(key.length + 1).split('_')[0]!;
  const isDistinctive =
    STOP_WORDS.has(nextWord) || nextWord.startsWith('saint') || key.includes('_');
  return isDistinctive || weight >= MAJOR_TOWN_MIN_POPULATION ? weight : undefined;
}

/** A place is a location only for something else: "rando lac de Gaube", "près du Louvre". */
function weighPlace(
  place: Location,
  key: string,
  range: TokenRange,
  parts: readonly QueryPart[],
): number | undefined {
  const otherParts = parts.filter((part) => !isOverlapping(part, range));
  const isPopular = (place.popularity ?? 0) >= POPULAR_PLACE_MIN_POPULARITY;
  const isOrigin =
    otherParts.some(({ kind }) => kind === 'locative') ||
    (otherParts.some(({ subject }) => subject) && (isPopular || countTokens(range) > 1));
  return isOrigin && hasWholeName(place, key) ? (place.popularity ?? 0) / 1000 : undefined;
}

function isCompatibleWithAreas(
  candidate: Candidate,
  tokens: readonly Token[],
  parts: readonly QueryPart[],
): boolean {
  const isCity = (candidate.location.population ?? 0) >= CITY_MIN_POPULATION && candidate.isCertain;
  return parts.every((part) => {
    const area = part.areaId && findArea(part.areaId);
    if (!area) return true;
    // "à Vienne" is the town, and "dans la Vienne" the department.
    if (isContaining(part, candidate)) {
      return (
        area.kind === 'department' &&
        isCity &&
        tokens[part.startIndex - 1]?.word !== 'la' &&
        candidate.location.name === area.name.fr
      );
    }
    return isContaining(candidate, part) || isCity || isInArea(candidate.location, area);
  });
}

function compareCandidates(left: Candidate, right: Candidate): number {
  const getWeight = (candidate: Candidate, other: Candidate): number =>
    candidate.weight * (candidate.startIndex > other.startIndex ? EARLIER_NAME_FACTOR : 1);
  return (
    Number(right.isPostcode) - Number(left.isPostcode) ||
    Number(right.isAnnounced) - Number(left.isAnnounced) ||
    getWeight(right, left) - getWeight(left, right)
  );
}

/** Selects the location that the text names among `locations`, which may include unrelated ones. */
export function selectLocation(
  tokens: readonly Token[],
  parts: readonly QueryPart[],
  locations: readonly Location[],
): LocationPart | undefined {
  const candidates = listLocationRanges(tokens, parts)
    .flatMap((range) => {
      const key = buildNameKey(listWords(tokens, range));
      const isRangeAnnounced = isAnnounced(tokens, parts, range);
      return locations.flatMap((location): Candidate[] => {
        const isTown = location.popularity === undefined;
        const weight = isTown
          ? weighTown(location, key, locations)
          : weighPlace(location, key, range, parts);
        if (weight === undefined) return [];
        // "près de Moulins" names a town, and "près du lac" does not.
        const isMajorTown =
          hasWholeName(location, key) && (location.population ?? 0) >= MAJOR_TOWN_MIN_POPULATION;
        if (!isMajorTown && !hasProperNoun(range, parts)) return [];
        const isPostcode = POSTCODE_PATTERN.test(key);
        const isCertain =
          isRangeAnnounced ||
          isPostcode ||
          (hasWholeName(location, key) && weight >= MAJOR_TOWN_MIN_POPULATION * WHOLE_NAME_FACTOR);
        return [
          {
            kind: 'town',
            ...range,
            location,
            label: location.name,
            weight,
            isCertain,
            isAnnounced: isRangeAnnounced,
            isPostcode,
          },
        ];
      });
    })
    .filter((candidate) => isCompatibleWithAreas(candidate, tokens, parts));
  return candidates
    .filter(
      (inner) =>
        !candidates.some(
          (outer) => isContaining(outer, inner) && countTokens(outer) > countTokens(inner),
        ),
    )
    .sort(compareCandidates)[0];
}
