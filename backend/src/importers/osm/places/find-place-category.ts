import type { PlaceCategory } from '@vadrouille/domain/places/category';

import type { Tags } from '../pbf/osm-elements';
import { createTagMatcher, hasTag } from '../tag-values';
import { listVillageLabels } from './list-labels';

/** The first matching rule applies. `null` excludes features that a later rule would match. */
const matchCategory = createTagMatcher<PlaceCategory | null>([
  ['boundary=administrative memorial=war_memorial public_transport=platform|stop_position', null],
  ['tourism=hotel|guest_house|apartment|camp_site amenity=restaurant|bar|cafe', null],
  ['amenity=marketplace', 'market'],
  ['highway=trailhead', 'trail'],
  ['historic=castle|fort', 'castle'],
  ['tourism=museum', 'museum'],
  ['historic=manor', 'castle'],
  ['natural=beach', 'beach'],
  ['waterway=waterfall natural=waterfall', 'waterfall'],
  ['natural=cave_entrance', 'cave'],
  ['place=town|village|hamlet', 'village'],
  ['man_made=lighthouse building=cathedral|basilica', 'monument'],
  ['historic=monument|archaeological_site|ruins|city_gate|citywalls|aqueduct|tower', 'monument'],
  ['historic=church|chapel|monastery|abbey', 'monument'],
  [
    'natural=peak|volcano|saddle|glacier|cape|cliff|gorge|arch|rock|stone|dune|spring',
    'natural_site',
  ],
  ['place=island|islet leisure=nature_reserve', 'natural_site'],
  ['map_type=toposcope information=toposcope', 'panorama'],
  ['tourism=viewpoint', 'viewpoint'],
  ['natural=water landuse=reservoir', 'lake'],
]);

const LAKE_TYPES = new Set(['lake', 'reservoir', 'lagoon', 'pond', 'oxbow']);

/** Features so numerous that a name alone does not make them a destination. */
const matchMinorFeature = createTagMatcher([['natural=cliff|rock|stone|spring place=islet', true]]);

function isAttraction(tags: Tags): boolean {
  return tags.get('tourism') === 'attraction' || tags.get('tourism') === 'yes';
}

function isPanoramic(tags: Tags): boolean {
  return (
    /^(?:0-)?3(?:60|59)$/.test(tags.get('direction') ?? '') ||
    /panoram|table d.orientation/i.test(tags.get('name') ?? '')
  );
}

function isNotable(tags: Tags): boolean {
  return hasTag(tags, 'heritage') || tags.has('wikipedia') || isAttraction(tags);
}

/** Most protected buildings are private houses, so protection alone does not make a monument. */
function isNotableBuilding(tags: Tags): boolean {
  if (tags.get('amenity') === 'place_of_worship') return isNotable(tags);
  return isAttraction(tags) && (hasTag(tags, 'heritage') || hasTag(tags, 'historic'));
}

/** Returns the category of an element that may be a destination. The catalogue filters further. */
export function findPlaceCategory(tags: Tags): PlaceCategory | undefined {
  if (!tags.has('name') && !tags.has('name:fr') && tags.get('amenity') !== 'marketplace')
    return undefined;
  const category = matchCategory(tags);
  switch (category) {
    case undefined:
      return isNotableBuilding(tags) ? 'monument' : undefined;
    case 'viewpoint':
      return isPanoramic(tags) ? 'panorama' : category;
    case 'village':
      return isAttraction(tags) || hasTag(tags, 'heritage') || listVillageLabels(tags).length > 0
        ? category
        : undefined;
    case 'natural_site':
      if (!matchMinorFeature(tags) || isNotable(tags)) return category;
      return tags.get('tourism') === 'viewpoint' ? 'viewpoint' : undefined;
    case 'lake':
      return LAKE_TYPES.has(tags.get('water') ?? 'lake') && !tags.has('amenity')
        ? category
        : undefined;
    default:
      return category ?? undefined;
  }
}
