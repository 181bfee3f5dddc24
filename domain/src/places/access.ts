import { z } from 'zod';

export const placeAccessSchema = z.enum([
  'open',
  'exterior_only',
  'closed',
  'specialists',
  'unknown',
]);
export type PlaceAccess = z.infer<typeof placeAccessSchema>;

export const RESTRICTED_ACCESS_VALUES: readonly PlaceAccess[] = ['closed', 'specialists'];

/** False for a place that must never be recommended. An absent `access` is unknown. */
export function isVisitable({ access = 'unknown' }: { access?: PlaceAccess }): boolean {
  return !RESTRICTED_ACCESS_VALUES.includes(access);
}
