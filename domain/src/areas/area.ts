import type { Coordinates } from '../geo/coordinates';
import { isInPolygon, type Polygon } from '../geo/polygon';
import type { Locale } from '../i18n/locale';

export const AREA_KINDS = [
  'region',
  /** A former region or a historical province. */
  'province',
  'department',
  'massif',
  'valley',
  'gorge',
  'coast',
  'island',
  'park',
  'forest',
  /** A "pays": countryside with a name and no official boundary. */
  'countryside',
] as const;
export type AreaKind = (typeof AREA_KINDS)[number];

/** It has at least one field. With both, it is their intersection. */
export interface AreaExtent {
  departmentCodes?: readonly string[];
  polygon?: Polygon;
}

export interface Area extends AreaExtent {
  /** Part of shared links, so it never changes. */
  id: string;
  kind: AreaKind;
  name: Record<Locale, string>;
  /** Other names in either language. No two areas share a name or an alias. */
  aliases: readonly string[];
}

/** A row of the table: the French name, the English one if it differs, and aliases. */
export interface AreaDefinition extends AreaExtent {
  kind: AreaKind;
  fr: string;
  en?: string;
  aliases?: readonly string[];
}
export type AreaDefinitionsById = Record<string, AreaDefinition>;

export type AreaSite = Coordinates & { departmentCode: string | null };

export function isInArea(site: AreaSite, { departmentCodes, polygon }: AreaExtent): boolean {
  return (
    (!departmentCodes || departmentCodes.includes(site.departmentCode ?? '')) &&
    (!polygon || isInPolygon(site, polygon))
  );
}

export function listAreaNames({ name, aliases }: Area): string[] {
  return [...new Set([name.fr, name.en, ...aliases])];
}
