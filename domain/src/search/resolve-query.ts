import { computeBoundingBox, type Coordinates } from '../geo/coordinates';
import type { PlaceCategory } from '../places/category';
import { isPopularPlace } from '../places/ranking';
import { combineAlternatives } from './corrections';
import { hasSameTerms, isEvidentName, isLikelierName, type PlaceMatch } from './name-precedence';
import { listVocabularyCorrections, parseQuery } from './parse-query';
import type { QueryCriteria } from './query-criteria';
import { buildNameKey } from './query-operands';
import { listWords, type Location, type QueryPart, type Token, tokenizeQuery } from './query-part';
import type { QueryReading } from './query-reading';
import {
  buildCriteria,
  buildReading,
  combineParts,
  dropParts,
  listRelaxations,
  listSubjectCategories,
  type Question,
  widenDefaultRadius,
} from './question';
import {
  listLocationRanges,
  type LocationPart,
  MAJOR_TOWN_MIN_POPULATION,
  selectLocation,
} from './select-location';
import { isCorrectableWord, isWithinOneEdit } from './typos';

/** With more unknown words, a text is neither corrected nor shortened one word at a time. */
const UNKNOWN_WORD_MAX_COUNT = 4;
const RESPELLING_MAX_COUNT = 20;

/** With fewer matches around a town, a wider radius is used if it adds any. */
const MATCH_MIN_COUNT = 3;

/** The catalogue that a text is read against: the database, or the offline regions. */
interface SearchSource {
  /** Lists the first `MATCH_SAMPLE_SIZE` or more places by relevance, ignoring the request's filters. */
  listMatches(criteria: QueryCriteria): Promise<PlaceMatch[]>;
  /**
   * Lists the towns whose name is or starts with one of `nameKeys`, the sights of that name, and,
   * unless a city is among the towns, the popular sights whose name contains it.
   */
  listLocations(nameKeys: readonly string[]): Promise<Location[]>;
  /** Lists at least the words of names and communes that are within one edit of `words`. */
  listSimilarWords(words: readonly string[]): Promise<string[]>;
  /** Returns the words of the name that `words` misspell. */
  correctName?(words: readonly string[]): Promise<string[] | undefined>;
}

export interface ResolvedQuery {
  criteria: QueryCriteria;
  reading?: QueryReading;
  correctedQuery?: string;
  aroundTown?: string;
}

interface Context {
  text: string;
  today: string;
  /** The categories of the request's own filter. */
  category?: readonly PlaceCategory[];
  source: SearchSource;
}

function listUnknownParts(parts: readonly QueryPart[]): QueryPart[] {
  return parts.filter(({ kind }) => kind === 'words');
}

interface Spelling {
  tokens: readonly Token[];
  parts: readonly QueryPart[];
}

async function listLocations(
  { source }: Context,
  spellings: readonly Spelling[],
): Promise<Location[]> {
  const nameKeys = spellings.flatMap(({ tokens, parts }) =>
    listLocationRanges(tokens, parts).map((range) => buildNameKey(listWords(tokens, range))),
  );
  return nameKeys.length > 0 ? source.listLocations([...new Set(nameKeys)]) : [];
}

function readQuestion(
  { text, today }: Context,
  { tokens, parts }: Spelling,
  locations: readonly Location[],
): Question & { locationPart?: LocationPart } {
  const locationPart = selectLocation(tokens, parts, locations);
  const locatedParts = locationPart ? parseQuery(text, tokens, [locationPart]) : parts;
  return { text, today, tokens, locationPart, parts: combineParts(tokens, locatedParts) };
}

function describeQuestion(question: Question): ResolvedQuery {
  const aroundTown = question.parts.find(({ location }) => location)?.label;
  return { criteria: buildCriteria(question), reading: buildReading(question), aroundTown };
}

function isMinorTown(part?: LocationPart): boolean {
  return (
    part?.isCertain === false && (part.location.population ?? Infinity) < MAJOR_TOWN_MIN_POPULATION
  );
}

function replaceWords(tokens: readonly Token[], words: readonly string[]): Token[] {
  return tokens.map((token, index) => ({ ...token, word: words[index] ?? token.word }));
}

/** Replaces the tokens of `text` that differ from `words`, and keeps the rest as typed. */
function respellText(text: string, tokens: readonly Token[], words: readonly string[]): string {
  const hasSharedRange = new Set(tokens.map(({ start }) => start)).size < tokens.length;
  if (hasSharedRange || words.length !== tokens.length) return words.join(' ');
  return tokens.reduceRight(
    (result, { word, start, end }, index) =>
      word === words[index] ? result : result.slice(0, start) + words[index]! + result.slice(end),
    text.trimEnd(),
  );
}

/** Corrects unknown words to words of the vocabulary, of an area or of a town. */
async function correctQuestion(
  context: Context,
  question: Question,
): Promise<string[] | undefined> {
  const { tokens } = question;
  const unknownWords = listUnknownParts(question.parts)
    .flatMap((part) => listWords(tokens, part))
    .filter(isCorrectableWord);
  if (unknownWords.length === 0 || unknownWords.length > UNKNOWN_WORD_MAX_COUNT) return undefined;
  const similarWords = await context.source.listSimilarWords(unknownWords);
  const alternatives = listWords(tokens).map((word) => {
    // A word that some name contains is not a typo.
    if (!unknownWords.includes(word) || similarWords.includes(word)) return [word];
    const townWords =
      word.length > 3 ? similarWords.filter((other) => isWithinOneEdit(word, other)) : [];
    return [...new Set([...listVocabularyCorrections(word), ...townWords, word])];
  });
  const spellings = combineAlternatives(alternatives)
    .slice(0, -1)
    .slice(0, RESPELLING_MAX_COUNT)
    .map((words) => replaceWords(tokens, words))
    .map((respelled) => ({ tokens: respelled, parts: parseQuery(context.text, respelled) }));
  const locations = await listLocations(context, spellings);
  const countUnknown = ({ parts }: Question): number => listUnknownParts(parts).length;
  const getSize = (part?: LocationPart): number =>
    part ? (part.location.population ?? 0) : Number.MAX_SAFE_INTEGER;
  const [best] = spellings
    .map((spelling) => readQuestion(context, spelling, locations))
    .sort(
      (left, right) =>
        countUnknown(left) - countUnknown(right) ||
        getSize(right.locationPart) - getSize(left.locationPart),
    );
  return best && countUnknown(best) < countUnknown(question) ? listWords(best.tokens) : undefined;
}

/** Drops the word without which the best place is the most popular, or else all unknown words. */
async function dropUnknownWords(
  { source }: Context,
  question: Question,
): Promise<Question | undefined> {
  const { tokens, parts } = question;
  const unknownParts = listUnknownParts(parts);
  // "GR 10" is not "GR 20".
  const hasNumber = unknownParts.some((part) => /\d/.test(listWords(tokens, part).join()));
  if (unknownParts.length > 1 && unknownParts.length <= UNKNOWN_WORD_MAX_COUNT && !hasNumber) {
    let best: { question: Question; popularity: number } | undefined;
    for (const part of unknownParts) {
      const shortened = dropParts(question, [part]);
      const [first] = await source.listMatches(buildCriteria(shortened));
      if (first && first.popularity > (best?.popularity ?? -1))
        best = { question: shortened, popularity: first.popularity };
    }
    if (best) return best.question;
  }
  const isSelective = parts.some(
    ({ kind }) => kind === 'what' || kind === 'town' || kind === 'area',
  );
  return isSelective ? dropParts(question, unknownParts) : undefined;
}

async function countMatches({ source }: Context, question: Question): Promise<number> {
  return (await source.listMatches(buildCriteria(question))).length;
}

async function hasAnswer(context: Context, question: Question): Promise<boolean> {
  return (await countMatches(context, question)) > 0;
}

async function widenSparseQuestion(
  context: Context,
  question: Question,
  matchCount: number,
): Promise<Question> {
  const widened = matchCount < MATCH_MIN_COUNT ? widenDefaultRadius(question) : undefined;
  return widened && (await countMatches(context, widened)) > matchCount ? widened : question;
}

/** A department has no outline, so the centre of an area is that of its best places. */
async function findAreaCentre(
  { source }: Context,
  { parts }: Question,
): Promise<Coordinates | undefined> {
  const areaId = parts.find((part) => part.areaId)?.areaId;
  const places = areaId ? await source.listMatches({ areaIds: [areaId] }) : [];
  if (places.length === 0) return undefined;
  const [minLon, minLat, maxLon, maxLat] = computeBoundingBox(
    places.map(({ lon, lat }) => [lon, lat] as const),
  );
  return { lon: (minLon + maxLon) / 2, lat: (minLat + maxLat) / 2 };
}

async function relaxQuestion(
  context: Context,
  question: Question,
): Promise<ResolvedQuery | undefined> {
  const hasUnknownWords = listUnknownParts(question.parts).length > 0;
  const base = hasUnknownWords ? await dropUnknownWords(context, question) : question;
  if (!base) return undefined;
  if (hasUnknownWords && (await hasAnswer(context, base))) return describeQuestion(base);
  for (const relaxed of listRelaxations({
    ...base,
    areaCentre: await findAreaCentre(context, base),
  })) {
    if (await hasAnswer(context, relaxed)) return describeQuestion(relaxed);
  }
  return undefined;
}

async function resolveTokens(
  context: Context,
  tokens: Token[],
  canCorrect: boolean,
): Promise<ResolvedQuery> {
  const { text, category, source } = context;
  const words = listWords(tokens);
  const asName = { criteria: { words } };
  const parts = parseQuery(text, tokens);
  if (parts.length === 0) return asName;

  // "cascade" searches for the best waterfalls, not for a place that is named "La Cascade".
  const isSubjectOnly =
    parts.length === 1 &&
    parts[0]?.kind === 'what' &&
    parts[0].endIndex === words.length &&
    !(words.length === 1 && parts[0].subject?.nameWords);
  const isWordedAsQuestion = parts.some(({ kind }) => kind !== 'words' && kind !== 'what');
  const spelling = { tokens, parts };
  // A probable question needs both lookups, and a probable name only the first.
  const [matches, earlyLocations] = await Promise.all([
    isSubjectOnly ? [] : source.listMatches(asName.criteria),
    isWordedAsQuestion ? listLocations(context, [spelling]) : undefined,
  ]);
  if (isEvidentName(words, parts, matches)) return asName;

  const question = readQuestion(
    context,
    spelling,
    earlyLocations ?? (await listLocations(context, [spelling])),
  );
  const [first] = matches;
  if (first && isLikelierName(words, question.parts, first, question.locationPart)) return asName;
  // Among beaches, "château" is a word of the name.
  const categories = listSubjectCategories(question.parts);
  if (
    category?.length &&
    categories.length > 0 &&
    !categories.some((name) => category.includes(name))
  )
    return asName;

  question.namedPlaceId = matches.find((match) => hasSameTerms(match, words))?.id;
  const resolved = describeQuestion(question);
  const isPlainText = question.parts.every(({ kind }) => kind === 'words');
  if (isSubjectOnly && !resolved.criteria.subjects && !parts[0]?.criteria) return resolved;
  const hasUnknownWords = listUnknownParts(question.parts).length > 0;
  // A typo in a famous name may spell a village, or match an obscure place: "bois de bologne".
  const mayBeTypo = canCorrect && !first && (hasUnknownWords || isMinorTown(question.locationPart));
  const correctedName = mayBeTypo ? await source.correctName?.(words) : undefined;
  if (correctedName) {
    const criteria = { words: correctedName };
    const isFamous = (await source.listMatches(criteria)).some(
      (match) => match.isExactName && isPopularPlace(match),
    );
    if (isFamous) return { criteria, correctedQuery: correctedName.join(' ') };
  }
  const answers = isPlainText ? [] : await source.listMatches(resolved.criteria);
  // "cathédrale reims" names its answer, so other cathedrals add nothing.
  if (answers.some(({ id }) => id === first?.id)) return resolved;
  if (answers.length > 0)
    return describeQuestion(await widenSparseQuestion(context, question, answers.length));
  const isNamedAfterArea = first && !question.locationPart && categories.includes(first.category);
  if ((first && hasUnknownWords) || isNamedAfterArea) return asName;

  if (canCorrect && hasUnknownWords) {
    const correctors = [() => correctedName, () => correctQuestion(context, question)];
    for (const correctWords of isWordedAsQuestion ? correctors.reverse() : correctors) {
      const correctedWords = await correctWords();
      if (!correctedWords) continue;
      const corrected = await resolveTokens(context, replaceWords(tokens, correctedWords), false);
      const correctedQuery = corrected.reading
        ? respellText(text, tokens, correctedWords)
        : correctedWords.join(' ');
      return { ...corrected, correctedQuery };
    }
  }
  return (await relaxQuestion(context, question)) ?? (isPlainText ? asName : resolved);
}

/** Reads `text` as a name or as a question, and loosens a question until it has an answer. */
export function resolveQuery(context: Context): Promise<ResolvedQuery> {
  return resolveTokens(context, tokenizeQuery(context.text), true);
}
