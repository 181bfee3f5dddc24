import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { BeachType } from '../../../modules/places/descriptions/select-subject';
import type { ParsedRecord } from '../../sources/source-row';
import { type ElementType, type LonLat, type Tags, UNITS_PER_DEGREE } from '../pbf/osm-elements';
import { createTagMatcher, isPrivate, parseElevationM } from '../tag-values';
import { listHeritageLabels, listVillageLabels } from './list-labels';
import { parsePracticalInfo } from './parse-practical-info';

const matchBeachType = createTagMatcher<BeachType>([
  ['surface=sand', 'sand'],
  ['surface=pebblestone|pebbles|shingle', 'pebbles'],
]);

/** Converts "fr:Lac Pavin". A link to a section or a list is not an article about the place. */
function parseWikipediaUrl(value = ''): string | undefined {
  const [, language, title] = /^([a-z]{2,3}):(?!Liste? )([^#]+)$/.exec(value) ?? [];
  if (!title) return undefined;
  const path = encodeURI(title.trim().replaceAll(' ', '_')).replaceAll('?', '%3F');
  return `https://${language}.wikipedia.org/wiki/${path}`;
}

export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * UNITS_PER_DEGREE) / UNITS_PER_DEGREE;
}

export function createPlaceRow(
  type: ElementType,
  id: number,
  tags: Tags,
  category: PlaceCategory,
  [lon, lat]: LonLat,
): { position: string; record: ParsedRecord } {
  return {
    position: `${type} ${id}`,
    record: {
      id: `osm:${type}/${id}`,
      name: tags.get('name:fr') ?? tags.get('name'),
      category,
      lon: roundCoordinate(lon),
      lat: roundCoordinate(lat),
      // The plain `description` tag has no known language, and is often a surveyor's note.
      descriptionFr: tags.get('description:fr'),
      descriptionEn: tags.get('description:en'),
      elevationM: parseElevationM(tags),
      wikidata: tags.get('wikidata'),
      wikipedia: parseWikipediaUrl(tags.get('wikipedia')),
      labels: category === 'village' ? listVillageLabels(tags) : listHeritageLabels(tags),
      beachType: category === 'beach' ? matchBeachType(tags) : undefined,
      commonsFile: /^File:(.+)/.exec(tags.get('wikimedia_commons') ?? '')?.[1],
      privatelyOwned: isPrivate(tags) || undefined,
      practicalInfo: parsePracticalInfo(tags),
    },
  };
}
