import type { Page, PageQuery } from '@vadrouille/domain/http/pagination';
import { z } from 'zod';

import type { CreationRange } from '../infrastructure/database/creation-order';
import { InvalidInputError } from './http-error';

/** The sort key of a list in order of creation. Its column must have millisecond precision. */
const creationKeySchema = z.tuple([z.iso.datetime({ precision: 3 }).startsWith('2'), z.guid()]);
type CreationKey = z.infer<typeof creationKeySchema>;

export function getCreationKey({ createdAt, id }: { createdAt: Date; id: string }): CreationKey {
  return [createdAt.toISOString(), id];
}

/** Returns the sort key in `cursor`, or undefined for the first page. A bad cursor is a 422. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new InvalidInputError('cursor must be a nextCursor of the same list', {
      cursor: 'invalid_cursor',
    });
  }
}

interface PageOptions<Row, Item> {
  limit: number;
  getKey(row: Row): unknown;
  convertRow(row: Row): Item;
}

/** Builds a page from up to `limit + 1` rows. The extra row only shows that a next page exists. */
export function createPage<Row, Item>(
  rows: Row[],
  { limit, getKey, convertRow }: PageOptions<NoInfer<Row>, Item>,
): Page<Item> {
  const lastRow = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => convertRow(row)),
    nextCursor: lastRow ? Buffer.from(JSON.stringify(getKey(lastRow))).toString('base64url') : null,
  };
}

/** Returns the rows to fetch for a page of a list in order of creation. */
export function getCreationRange({ limit, cursor }: PageQuery): CreationRange {
  return { after: decodeCursor(cursor, creationKeySchema), rowCount: limit + 1 };
}
