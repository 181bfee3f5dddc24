import type { Place } from '@vadrouille/domain/places/place';

import { parseName } from './parse-name';

type NamedSite = Pick<Place, 'name' | 'category' | 'elevationM' | 'isElevationEstimated'>;

const SUMMIT_CATEGORIES = ['natural_site', 'panorama', 'viewpoint'];

/** A lower "Mont" or "Puy" is a knoll. */
const NAMED_SUMMIT_MIN_ELEVATION_M = 200;

/** Sources give an altitude to few natural sites other than summits and passes. */
const SURVEYED_SUMMIT_MIN_ELEVATION_M = 500;

/** Regional words for a pass, and for other high places that are not summits. */
const OTHER_LANDFORM_WORD =
  /\b(?:cols?|colle|collado|collada|coll|baisse|hourquette|port|portella|porteille|passage|passo|selle|fenetre|lepoa|foce|vallee|vallon|val|combe|plateau|plaine|parc|jardin|source|sources|glacier|tourbieres?|site|ens|arboretum|bois|chaos|cascades?|lacs?|arche|trou|sentier|espace)\b/;

/** The catalogue has no category for summits, so they are told by name and altitude. */
export function isSummit({ name, category, elevationM, isElevationEstimated }: NamedSite): boolean {
  if (!SUMMIT_CATEGORIES.includes(category)) return false;
  const { kind, normalized } = parseName(name);
  if (kind === 'summit') return (elevationM ?? 0) >= NAMED_SUMMIT_MIN_ELEVATION_M;
  // In the mountains, "Pointe", "Cap" and "Tour" name peaks.
  const mayBeSummit = kind === undefined || kind === 'headland' || kind === 'tower';
  return (
    mayBeSummit &&
    category !== 'viewpoint' &&
    !isElevationEstimated &&
    (elevationM ?? 0) >= SURVEYED_SUMMIT_MIN_ELEVATION_M &&
    !OTHER_LANDFORM_WORD.test(normalized)
  );
}
