const MAX_REMOVED_SHARE = 0.1;

/** Tests whether a source loses so many rows that its new version is probably incomplete. */
export function isMassRemoval(removedRowCount: number, storedRowCount: number): boolean {
  return removedRowCount / storedRowCount > MAX_REMOVED_SHARE;
}
