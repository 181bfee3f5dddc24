import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';

import { isInFrance } from '../../geography/is-in-france';
import type { ElementType, LonLat, Tags } from '../osm/pbf/osm-elements';
import { roundCoordinate } from '../osm/places/create-place-row';
import { parsePracticalInfo } from '../osm/places/parse-practical-info';
import { createTagMatcher, hasTag, parseElevationM } from '../osm/tag-values';
import { cleanAmenity } from './clean-amenity';

/** A shelter without a type is usually a bus stop's. */
const matchKind = createTagMatcher<AmenityKind>([
  ['amenity=parking', 'parking'],
  ['amenity=toilets', 'toilets'],
  ['tourism=alpine_hut', 'hut'],
  ['tourism=wilderness_hut shelter_type=basic_hut|lean_to|weather_shelter', 'shelter'],
  ['tourism=picnic_site leisure=picnic_table shelter_type=picnic_shelter', 'picnic'],
  ['railway=station|halt', 'station'],
  ['amenity=drinking_water|water_point man_made=water_tap', 'water'],
]);

/** These are amenities only when their water is drinkable. */
const matchWaterSource = createTagMatcher([
  ['amenity=fountain natural=spring man_made=water_well', true],
]);

const matchGarage = createTagMatcher([
  ['parking=garage_boxes|garages|carports|sheds motorcar=no', true],
]);

const matchOtherRailway = createTagMatcher([
  ['station=subway|light_rail|tram|funicular|miniature|monorail', true],
  ['usage=tourism railway:preserved=yes train=no', true],
]);

const PUBLIC_ACCESS_VALUES = ['yes', 'public', 'permissive', 'designated', 'unknown'];

/** A metro station often has no other tag than `railway=station`, so trains need evidence. */
function isTrainStation(tags: Tags): boolean {
  const hasTrains =
    tags.get('train') === 'yes' || tags.has('uic_ref') || /SNCF/.test(tags.get('operator') ?? '');
  return hasTrains && !matchOtherRailway(tags);
}

export function findAmenityKind(tags: Tags): AmenityKind | undefined {
  const kind =
    matchKind(tags) ??
    (tags.get('drinking_water') === 'yes' && matchWaterSource(tags) ? 'water' : undefined);
  if (!kind || hasTag(tags, 'disused') || hasTag(tags, 'abandoned')) return undefined;
  const isPublic = PUBLIC_ACCESS_VALUES.includes(tags.get('access') ?? 'yes');
  return isPublic && (kind === 'station' ? isTrainStation(tags) : !matchGarage(tags))
    ? kind
    : undefined;
}

function parseDrinkability(tags: Tags): boolean | undefined {
  const value = tags.get('drinking_water') ?? tags.get('drinkable');
  if (value === 'no') return false;
  if (tags.get('drinking_water:legal') === 'no') return undefined;
  const isDrinkable = value
    ? value === 'yes' || value === 'treated'
    : tags.get('amenity') === 'drinking_water';
  return isDrinkable || undefined;
}

/** Returns undefined for an amenity that is abroad, or that its name marks as private. */
export function convertOsmAmenity(
  { type, id, tags }: { type: ElementType; id: number; tags: Tags },
  kind: AmenityKind,
  [lon, lat]: LonLat,
): Amenity | undefined {
  if (!isInFrance({ lon, lat })) return undefined;
  const { fee, wheelchairAccess, websiteUrl } = parsePracticalInfo(tags);
  const capacity = tags.get('capacity') ?? tags.get('beds') ?? '';
  return cleanAmenity({
    id: `osm:${type}/${id}`,
    kind,
    lon: roundCoordinate(lon),
    lat: roundCoordinate(lat),
    name: tags.get('name:fr') ?? tags.get('name'),
    isDrinkable: parseDrinkability(tags),
    hasFee: fee === 'free' || fee === 'paid' ? fee === 'paid' : undefined,
    isWheelchairAccessible:
      wheelchairAccess === 'yes' || wheelchairAccess === 'no'
        ? wheelchairAccess === 'yes'
        : undefined,
    capacity: /^\d{1,5}$/.test(capacity) ? Number(capacity) : undefined,
    elevationM: parseElevationM(tags),
    websiteUrl,
  });
}
