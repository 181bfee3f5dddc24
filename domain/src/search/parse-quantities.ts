import { SEARCH_RADIUS_MAX_KM } from '../places/limits';
import type { QueryCriteria } from './query-criteria';
import { listWords, type QueryPart, type Token } from './query-part';

const KM_PER_MILE = 1.609;

/** The straight-line distance of an hour's drive: "à 1 h de Lyon". */
const DRIVE_KM_PER_HOUR = 60;

/** A hike "of 10 km" may differ from it by this share. */
const TOLERANCE_RATIO = 0.25;

const NUMBER = String.raw`\d{1,4}(?:[.,]\d{1,2})?`;
const QUANTITY_PATTERN = new RegExp(
  String.raw`\b(?:(${NUMBER})\s*(?:-|à|a|et|to|and)\s*)?(${NUMBER}|une|deux|trois|one|two|three)[\s-]*` +
    String.raw`(?:(kms?|kilom\S+)|(miles?)|(min(?:ute)?s?|mn)|(m?\s*(?:de\s+)?(?:d\+|d\S{1,2}nivel\S+))|(?:heures?|hours?|hrs?|h)(?:\s?([0-5]\d)(?:min)?(?!\s*km))?)(?![a-zà-ÿ0-9])`,
  'gi',
);
const NUMBER_WORDS: Record<string, number> = {
  une: 1,
  one: 1,
  deux: 2,
  two: 2,
  trois: 3,
  three: 3,
};

const MAXIMUM_PREFIX =
  /\b(moins d|moins de|max|maxi|maximum|jusqu a|under|less than|up to|within|rayon de)$/;
const MINIMUM_PREFIX = /\b(plus d|plus de|au moins|minimum|over|more than|at least)$/;
const MAXIMUM_SUFFIX = /^(max|maxi|maximum|or less)\b/;
/** The words around a distance from a location: "à 30 km de", "within 30 km", "30 km autour". */
const RADIUS_PREFIX = /\b(a|a moins de?|within|rayon de)$/;
const RADIUS_SUFFIX = /^(autour|around|from)\b/;
const ORIGIN_SUFFIX = /^(de route|en voiture|drive|de|d|du|des|of)\b/;

function parseNumber(text: string): number {
  return NUMBER_WORDS[text.toLowerCase()] ?? Number(text.replace(',', '.'));
}

function countWords(match: RegExpExecArray | null): number {
  return match?.[0].split(' ').length ?? 0;
}

/** Finds the durations, lengths, climbs and radii of `text`. */
export function parseQuantities(text: string, tokens: readonly Token[]): QueryPart[] {
  return [...text.matchAll(QUANTITY_PATTERN)].map((match): QueryPart => {
    const [matchText, lowerText, valueText = '', km, miles, minutes, gain, extraMinutes = 0] =
      match;
    const startIndex = tokens.findIndex(({ end }) => end > match.index);
    const endIndex = tokens.filter(({ start }) => start < match.index + matchText.length).length;
    const prefix = listWords(tokens, { startIndex: 0, endIndex: startIndex }).join(' ');
    const suffix = listWords(tokens.slice(endIndex)).join(' ');
    const isLength = Boolean(km ?? miles);
    const factor = miles ? KM_PER_MILE : (km ?? minutes ?? gain) ? 1 : 60;
    const value = parseNumber(valueText) * factor + Number(extraMinutes);

    const maximumPrefix = MAXIMUM_PREFIX.exec(prefix);
    const minimumPrefix = MINIMUM_PREFIX.exec(prefix);
    const maximumSuffix = MAXIMUM_SUFFIX.exec(suffix);
    const range = {
      startIndex: startIndex - countWords(maximumPrefix ?? minimumPrefix),
      endIndex:
        endIndex + countWords(maximumSuffix ?? /^(de route|de marche|drive)\b/.exec(suffix)),
    };
    const reachKm = isLength ? value : (value / 60) * DRIVE_KM_PER_HOUR;
    const radiusKm = gain
      ? undefined
      : Math.min(Math.max(Math.round(reachKm), 1), SEARCH_RADIUS_MAX_KM);
    const isRadius =
      (RADIUS_PREFIX.test(prefix) && (ORIGIN_SUFFIX.test(suffix) || prefix.endsWith('rayon de'))) ||
      // "rando 10 km autour de Lyon" is a length.
      (RADIUS_SUFFIX.test(suffix) && RADIUS_PREFIX.test(prefix)) ||
      /^(from|de route|drive)\b/.test(suffix);
    if (isRadius && radiusKm && !suffix.startsWith('de marche'))
      return { kind: 'how', ...range, radiusKm };

    let [min, max]: (number | undefined)[] = [
      value * (1 - TOLERANCE_RATIO),
      value * (1 + TOLERANCE_RATIO),
    ];
    if (lowerText && parseNumber(lowerText) * factor < value)
      [min, max] = [parseNumber(lowerText) * factor, value];
    else if (maximumPrefix ?? maximumSuffix) [min, max] = [undefined, value];
    else if (minimumPrefix) [min, max] = [value, undefined];
    const criteria: QueryCriteria = isLength
      ? { minDistanceKm: min, maxDistanceKm: max }
      : gain
        ? { minGainM: min, maxGainM: max }
        : { minDurationMin: min, maxDurationMin: max };
    // Beside another subject than hikes, a length is a radius: "plage 20 km Nantes".
    return {
      kind: 'how',
      ...range,
      criteria,
      isHikeOnly: true,
      radiusKm: isLength ? radiusKm : undefined,
    };
  });
}
