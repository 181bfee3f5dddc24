import { groupBy } from '@vadrouille/domain/collections/group-by';
import { greatest } from 'd3-array';

import { computeNameKey } from '../../../geography/commune-index';
import type { CleanRecord } from '../source-record';

/** Returns the commune that the most records state. A tie goes to the first record. */
export function selectSourceCommune(records: readonly CleanRecord[]): string | undefined {
  const names = records.flatMap(({ commune }) => commune ?? []);
  if (names.length <= 2) return names[0];
  return greatest(groupBy(names, computeNameKey).values(), ({ length }) => length)?.[0];
}
