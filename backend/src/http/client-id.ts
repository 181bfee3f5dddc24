import { ConflictError } from './http-error';

/** A repeated create returns the first result, `row`, only to the user who made it. */
export function assertOwnClientId<Row extends { userId: string | null }>(
  row: Row | undefined,
  userId: string,
  id: string,
): asserts row is Row {
  if (row?.userId !== userId) throw new ConflictError('id_in_use', `id (${id}) is already in use`);
}
