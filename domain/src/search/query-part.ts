import type { Coordinates } from '../geo/coordinates';
import type { TrailHighlight } from '../trails/trail-highlights';
import { splitSearchWords } from './normalize-search-text';
import type { QueryCriteria, Subject } from './query-criteria';
import type { ReadingPart } from './query-reading';

/** A result of `splitSearchWords`, with its UTF-16 range in the text. */
export interface Token {
  word: string;
  start: number;
  end: number;
}

/** The tokens from `startIndex` up to, and excluding, `endIndex`. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

/** A town, or a place that others can be searched around. */
export interface Location extends Coordinates {
  name: string;
  departmentCode: string | null;
  /** Postcodes and former names. */
  aliases?: string[];
  townId?: number;
  /** Set for a town only. */
  population?: number;
  /** Set for a place only. */
  popularity?: number;
}

export interface Meaning {
  /** A `locative` announces a location: "près de". Like `filler`, it selects nothing. */
  kind: ReadingPart['kind'] | 'filler' | 'locative';
  subject?: Subject;
  criteria?: QueryCriteria;
  /** What `subject` means beside a word for hikes: "rando lac". */
  highlight?: TrailHighlight;
  /** True when `criteria` applies to hikes only. */
  isHikeOnly?: boolean;
  requiresGoodWeather?: boolean;
  /** Returns the dates that the words mean. */
  listDates?: (today: string) => string[];
  areaId?: string;
  location?: Location;
  /** The distance from the location that the words ask for. */
  radiusKm?: number;
  /** The least distance from a city that the words ask for: "day trips from Paris". */
  minRadiusKm?: number;
  label?: string;
}

export interface QueryPart extends Meaning, TokenRange {
  isDropped?: boolean;
}

export function tokenizeQuery(text: string): Token[] {
  return [...text.matchAll(/[^\s'’.,;:!?()/"«»–—-]+/g)].flatMap(({ 0: chunk, index }) =>
    splitSearchWords(chunk).map((word) => ({ word, start: index, end: index + chunk.length })),
  );
}

export function listWords(tokens: readonly Token[], range?: TokenRange): string[] {
  return tokens.slice(range?.startIndex, range?.endIndex).map(({ word }) => word);
}

export function countTokens({ startIndex, endIndex }: TokenRange): number {
  return endIndex - startIndex;
}

export function isOverlapping(left: TokenRange, right: TokenRange): boolean {
  return left.startIndex < right.endIndex && right.startIndex < left.endIndex;
}

export function isContaining(outer: TokenRange, inner: TokenRange): boolean {
  return outer.startIndex <= inner.startIndex && inner.endIndex <= outer.endIndex;
}

/** Lists every range of at most `maxLength` of `tokenCount` tokens. */
export function listRanges(tokenCount: number, maxLength: number): TokenRange[] {
  return Array.from({ length: tokenCount }, (_, startIndex) =>
    Array.from({ length: Math.min(maxLength, tokenCount - startIndex) }, (_, offset) => ({
      startIndex,
      endIndex: startIndex + offset + 1,
    })),
  ).flat();
}
