import type { Amenity } from '@vadrouille/domain/amenities/amenity';

import { cleanName, shortenName } from '../catalogue/text/clean-text';

/** Contributors often record these facts in the name alone. */
const UNUSABLE_NAME =
  /\bprivée?s?(?!\p{L})|\b(?:privatif|réservé aux?|du personnel)\b|^ruines? |^\p{L}+ (?:ruinée?|détruite?|tarie)(?!\p{L})| à sec$/iu;
const UNSAFE_WATER_NAME = /\b(?:non|pas)[ -]potable/i;
const UNTESTED_WATER_NAME = /\bnon[ -](?:contrôlée|surveillée|analysée)/i;

function findDrinkability({ kind, isDrinkable, name = '' }: Amenity): boolean | undefined {
  if (kind !== 'water') return undefined;
  if (UNSAFE_WATER_NAME.test(name)) return false;
  return isDrinkable && UNTESTED_WATER_NAME.test(name) ? undefined : isDrinkable;
}

/** Returns undefined for an amenity that the public cannot use. */
export function cleanAmenity(amenity: Amenity): Amenity | undefined {
  const { name, kind, elevationM } = amenity;
  if (name && kind !== 'station' && UNUSABLE_NAME.test(name)) return undefined;
  return {
    ...amenity,
    name: (name && shortenName(cleanName(name))) || undefined,
    isDrinkable: findDrinkability(amenity),
    elevationM: elevationM && Math.round(elevationM),
  };
}
