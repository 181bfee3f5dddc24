import { groupBy } from '@vadrouille/domain/collections/group-by';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';

import { parseName } from '../../../geography/names/parse-name';
import type { CatalogueEntry } from '../catalogue-place';

/** Metres between a zone and the beach that it belongs to. */
const ZONE_RADIUS_M = 1500;

/** A side or a number, with any remark, that ends the name of a water sampling point. */
const ZONE_SUFFIX =
  /(?<!\b(?:du|de|l'))(?: [-–:])? \(?(?:c[ôo]t[ée] |secteur |zone |poste |n°)?(?:nord|sud|est|ouest|centre|milieu|droite?|gauche|\d{1,2})\b\)?(?: ?\(.*\)| [-–] .*)?(?= d[e'u]|$)/i;

function removeZone(name: string): string {
  return name.replace(ZONE_SUFFIX, '');
}

/** The identifying words of a beach's name, without its zone and its commune. */
function computeBeachKey({ place }: CatalogueEntry): string {
  const communeWords = normalizeSearchText(place.commune ?? '').split(' ');
  const { words } = parseName(removeZone(place.name));
  return `${place.commune}|${words.filter((word) => word !== 'plage' && !communeWords.includes(word)).join(' ')}`;
}

function isZone({ place }: CatalogueEntry): boolean {
  return ZONE_SUFFIX.test(place.name);
}

/**
 * Makes "Grande Plage Nord" a part of "Grande Plage". When no source names the whole beach, its
 * first zone takes that name.
 */
export function linkBathingZones(entries: readonly CatalogueEntry[]): void {
  const beaches = entries.filter(({ place }) => place.category === 'beach');
  for (const group of groupBy(beaches, computeBeachKey).values()) {
    const [beach, ...others] = group.toSorted(
      (left, right) => Number(isZone(left)) - Number(isZone(right)),
    );
    if (!beach) continue;
    const { place } = beach;
    const zones = others.filter(
      (other) => isZone(other) && computeDistanceM(other.place, place) <= ZONE_RADIUS_M,
    );
    for (const zone of zones) zone.place.parentSourceId = place.sourceIds[0];
    if (zones.length > 0 && isZone(beach) && !parseName(removeZone(place.name)).isGeneric) {
      place.otherNames = [place.name, ...place.otherNames];
      place.name = removeZone(place.name);
    }
  }
}
