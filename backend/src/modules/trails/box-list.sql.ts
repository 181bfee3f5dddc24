import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { type RawBuilder, sql } from 'kysely';

/** A `FROM` item named `boxes`, with the columns `area` and `box_number`, which starts at 1. */
export function selectBoxes(boxes: readonly BoundingBox[]): RawBuilder<unknown> {
  const literal = `{${boxes.map((bbox) => `(${bbox.join()})`).join(';')}}`;
  return sql`unnest(${literal}::box[]) WITH ORDINALITY AS boxes (area, box_number)`;
}
