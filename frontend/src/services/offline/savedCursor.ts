export const CURSOR_PREFIX = 'saved:';

export function hasSavedCursor({ cursor }: { cursor?: string | null } = {}): boolean {
  return cursor?.startsWith(CURSOR_PREFIX) ?? false;
}
