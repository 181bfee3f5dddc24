import type { z } from 'zod';

import type { SkipReason, SourceRecord } from '../catalogue/source-record';
import { describeIssues, identifier } from '../files/field-schemas';

export type RowSkipReason =
  | SkipReason
  | 'invalid_row'
  | 'missing_position'
  | 'not_on_foot'
  | 'incomplete_route'
  | 'closed_site'
  | 'photo_without_place';

const INVALID_ROW_REASONS = new Set<RowSkipReason>([
  'invalid_row',
  'missing_position',
  'outside_france',
  'photo_without_place',
  'unnamed',
]);

/** Tests whether `reason` may be an error in the file, as opposed to a filter of the catalogue. */
export function isInvalidRowReason(reason: RowSkipReason): boolean {
  return INVALID_ROW_REASONS.has(reason);
}

export interface RowRejection {
  reason: RowSkipReason;
  message: string;
  sourceId?: string;
}

/** A record whose attribution may be left to its file. */
export type ParsedRecord = Omit<SourceRecord, 'attribution'> & {
  attribution?: string;
  /** The organisation that wrote the record, credited before the publisher. */
  producer?: string;
};

export type RowResult = { record: ParsedRecord } | RowRejection;

/** `position` locates the row in its file: "row 12", "feature 3", "track 1". */
export type SourceRow = RowResult & { position: string };

/** The result of every parser of places or trails. */
export interface ParsedSourceFile {
  rows: SourceRow[];
  attribution?: string;
}

export const MISSING_POSITION: RowRejection = {
  reason: 'missing_position',
  message: 'lat and lon are missing',
};

/** Converts `input` when it matches `schema`, and otherwise rejects the row. */
export function validateRow<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  convert: (output: Output) => RowResult,
): RowResult {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return convert(result.data);
  return { reason: 'invalid_row', message: describeIssues(result.error) };
}

/** Sets the id of an invalid row, if that id is valid, so that it is not counted as removed. */
export function identifyRejection(result: RowResult, id: unknown): RowResult {
  if ('record' in result || !isInvalidRowReason(result.reason)) return result;
  return { ...result, sourceId: identifier.safeParse(id).data };
}

export function describeRecord({ id, name, lat, lon }: ParsedRecord): string {
  return `${id} ${JSON.stringify(name ?? '')} at lat ${lat}, lon ${lon}`;
}
