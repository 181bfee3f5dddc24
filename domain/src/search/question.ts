import type { Coordinates } from '../geo/coordinates';
import type { PlaceCategory } from '../places/category';
import { CATEGORY_WORDS } from './category-words';
import { splitSearchWords } from './normalize-search-text';
import type { QueryCriteria, Subject } from './query-criteria';
import { countTokens, listWords, type QueryPart, type Token } from './query-part';
import type { QueryReading, ReadingPart } from './query-reading';
import { findMeaning } from './query-vocabulary';
import { STOP_WORDS } from './search-terms';
import { CITY_MIN_POPULATION } from './select-location';

/** Places within this distance (km) are around a town. */
const TOWN_RADIUS_KM = 25;
/** The radii (km) tried in turn when a search around a location finds nothing. */
const WIDER_RADII_KM = [50, 100];
const WIDEST_RADIUS_KM = 250;

const CONJUNCTIONS = ['et', 'ou', 'and', 'or'];
const COMPLEMENT_LINKS = ['d', 'de', 'du', 'sur'];

/** A text that is read as filters. */
export interface Question {
  text: string;
  tokens: readonly Token[];
  parts: readonly QueryPart[];
  today: string;
  widenedRadiusKm?: number;
  /** The centre of a search that widens beyond an area. */
  areaCentre?: Coordinates;
  namedPlaceId?: string;
}

function isHike({ subject }: QueryPart): boolean {
  return subject?.categories[0] === 'trail';
}

/** Resolves the parts whose meaning depends on the others. */
export function combineParts(tokens: readonly Token[], parts: readonly QueryPart[]): QueryPart[] {
  const hasTown = parts.some(({ location }) => location);
  const subjectParts = parts.filter(({ subject }) => subject);
  const linkWords = listWords(tokens, {
    startIndex: subjectParts[0]?.endIndex ?? 0,
    endIndex: subjectParts[1]?.startIndex ?? 0,
  });
  const isEnumeration = linkWords.some((word) => CONJUNCTIONS.includes(word));
  const hasHike = subjectParts.some(isHike);
  const isAboutHikes = !isEnumeration && (hasHike || subjectParts.length === 0);
  return parts.map((part): QueryPart => {
    const { startIndex, endIndex, subject, highlight, isHikeOnly, radiusKm, minRadiusKm } = part;
    const range = { startIndex, endIndex };
    // The town was chosen within the area, or despite it. "Calanques" is also a kind of place.
    if (part.kind === 'area' && hasTown) {
      const meaning = subjectParts.length === 0 ? findMeaning(listWords(tokens, range)) : undefined;
      return { ...(meaning?.subject ? meaning : { kind: 'filler' }), ...range };
    }
    if (subject && hasHike && isAboutHikes && !isHike(part)) {
      if (highlight) return { kind: 'how', ...range, criteria: { highlight: [highlight] } };
      const nameWords =
        subject.nameWords ?? splitSearchWords(CATEGORY_WORDS[subject.categories[0]!]);
      return {
        kind: 'how',
        ...range,
        criteria: { subjects: [{ categories: ['trail'], nameWords }] },
      };
    }
    // The second subject of "plage du lac" describes the first.
    const isComplement =
      !isEnumeration &&
      part === subjectParts[1] &&
      linkWords.some((word) => COMPLEMENT_LINKS.includes(word));
    if (isComplement && !isHike(part) && countTokens(part) === 1)
      return { kind: 'words', ...range };
    if (isHikeOnly && isAboutHikes) return { ...part, radiusKm: undefined };
    if (radiusKm && hasTown) return { kind: 'how', ...range, radiusKm, minRadiusKm };
    // Only hikes have a difficulty, so the reading of "sommet facile" reports it as dropped.
    if (isHikeOnly && part.criteria?.difficulty) return { ...part, isDropped: true };
    return isHikeOnly || radiusKm ? { kind: 'filler', ...range } : part;
  });
}

export function listSubjectCategories(parts: readonly QueryPart[]): PlaceCategory[] {
  return [...new Set(parts.flatMap(({ subject }) => subject?.categories ?? []))];
}

function getRadiusKm({ parts, widenedRadiusKm }: Question): number {
  return widenedRadiusKm ?? parts.find(({ radiusKm }) => radiusKm)?.radiusKm ?? TOWN_RADIUS_KM;
}

function findCirclePart({ parts, widenedRadiusKm }: Question): QueryPart | undefined {
  return parts.find(({ location, areaId }) => location ?? (widenedRadiusKm && areaId));
}

export function buildCriteria(question: Question): QueryCriteria {
  const { tokens, today, namedPlaceId } = question;
  const parts = question.parts.filter(({ isDropped }) => !isDropped);
  const circlePart = findCirclePart(question);
  const criteria: Record<string, unknown> = {};
  const addCriteria = (added: QueryCriteria = {}): void => {
    for (const [name, value] of Object.entries(added)) {
      const current = criteria[name];
      if (Array.isArray(value)) {
        if (value.length > 0)
          criteria[name] = [...new Set([...((current ?? []) as unknown[]), ...value])];
      } else if (value !== undefined) criteria[name] = value;
    }
  };

  // A dropped label or theme still means its category.
  addCriteria({ category: listSubjectCategories(question.parts) });
  const subjects = parts.flatMap(({ subject }): Subject[] => (subject ? [subject] : []));
  if (subjects.some(({ nameWords }) => nameWords)) addCriteria({ subjects });
  for (const part of parts) {
    addCriteria(part.criteria);
    if (part.kind === 'words') addCriteria({ words: listWords(tokens, part) });
    if (part.areaId && !circlePart) addCriteria({ areaIds: [part.areaId] });
  }
  const dates = parts.flatMap(({ listDates }) => listDates?.(today) ?? []);
  addCriteria(
    parts.some(({ requiresGoodWeather }) => requiresGoodWeather)
      ? { favorableDate: dates.length > 0 ? dates : [today] }
      : { openDate: dates },
  );
  const centre = circlePart && (circlePart.location ?? question.areaCentre);
  if (!centre) return criteria;
  const { lon, lat } = centre;
  const isCity = (circlePart.location?.population ?? 0) >= CITY_MIN_POPULATION;
  const minRadiusKm = isCity ? parts.find((part) => part.minRadiusKm)?.minRadiusKm : undefined;
  const radiusKm = getRadiusKm(question);
  return { ...criteria, circle: { lon, lat, radiusKm, minRadiusKm, namedPlaceId } };
}

/** Returns `question` with the first wider radius, unless it sets a radius or may name one place. */
export function widenDefaultRadius(question: Question): Question | undefined {
  const { parts, namedPlaceId } = question;
  const isExplicit = parts.some(({ kind, radiusKm }) => kind === 'words' || radiusKm);
  return parts.some(({ location }) => location) && !isExplicit && !namedPlaceId
    ? { ...question, widenedRadiusKm: WIDER_RADII_KM[0] }
    : undefined;
}

export function dropParts(question: Question, droppedParts: readonly QueryPart[]): Question {
  const isDropped = (part: QueryPart): boolean =>
    droppedParts.some(({ startIndex }) => startIndex === part.startIndex);
  return {
    ...question,
    parts: question.parts.map((part) => (isDropped(part) ? { ...part, isDropped: true } : part)),
  };
}

/** Lists ever looser forms of `question`: a wider radius, then one condition fewer, the last typed first. */
export function listRelaxations(question: Question): Question[] {
  const { parts } = question;
  const widen = (base: Question, radiiKm: number[]): Question[] =>
    question.areaCentre || parts.some(({ location }) => location)
      ? radiiKm
          .filter((radiusKm) => radiusKm > getRadiusKm(question))
          .map((widenedRadiusKm) => ({ ...base, widenedRadiusKm }))
      : [];
  const hasSubject = parts.some(({ subject }) => subject);
  const conditions = [
    ...parts
      .filter(({ kind, radiusKm }) => (kind === 'how' || kind === 'when') && !radiusKm)
      .reverse(),
    ...parts.filter(({ kind, criteria }) => kind === 'what' && criteria && hasSubject),
  ];
  const relaxations = widen(
    question,
    conditions.length > 0 ? WIDER_RADII_KM.slice(0, 1) : WIDER_RADII_KM,
  );
  let loosest = question;
  for (const condition of conditions) {
    loosest = dropParts(loosest, [condition]);
    relaxations.push(
      loosest,
      ...widen(loosest, condition === conditions.at(-1) ? WIDER_RADII_KM : []),
    );
  }
  relaxations.push(...widen(loosest, [WIDEST_RADIUS_KM]));
  return relaxations;
}

export function buildReading(question: Question): QueryReading {
  const { text, tokens, parts } = question;
  const circlePart = findCirclePart(question);
  const readingParts: ReadingPart[] = [];
  let previousEndIndex = 0;
  for (const part of parts) {
    const { kind, subject, areaId, location, isDropped } = part;
    // A part is removed with the prepositions that lead to it.
    if (kind === 'locative') continue;
    const leadIndex = previousEndIndex;
    previousEndIndex = part.endIndex;
    if (kind === 'filler') continue;
    const end = tokens[part.endIndex - 1]!.end;
    const previous = readingParts.at(-1);
    const isAdjacent =
      previous?.end === tokens[leadIndex - 1]?.end &&
      listWords(tokens, { startIndex: leadIndex, endIndex: part.startIndex }).every((word) =>
        STOP_WORDS.has(word),
      );
    if (
      kind === 'words' &&
      previous?.kind === 'words' &&
      previous.isDropped === isDropped &&
      isAdjacent
    ) {
      Object.assign(previous, { label: previous.label + text.slice(previous.end, end), end });
      continue;
    }
    readingParts.push({
      kind,
      label: part.label ?? text.slice(tokens[part.startIndex]!.start, end),
      start: tokens[leadIndex]!.start,
      end,
      category: subject?.categories[0],
      areaId,
      townId: location?.townId,
      radiusKm: part === circlePart ? getRadiusKm(question) : undefined,
      isWidened: (part === circlePart && question.widenedRadiusKm !== undefined) || undefined,
      isDropped,
    });
  }
  return { parts: readingParts };
}
