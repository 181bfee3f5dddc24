import type { Amenity, AmenityKind } from '@vadrouille/domain/amenities/amenity';
import { isDrinkingWater } from '@vadrouille/domain/amenities/nearby-amenities';
import { isVisitable } from '@vadrouille/domain/places/access';

import type { Geography } from '../../../geography/create-geography';
import { parseName } from '../../../geography/names/parse-name';
import { createPointIndex, type PointIndex } from '../../../geography/point-index';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { SourceRecord } from '../source-record';
import { getSource } from '../sources';
import { countSights } from './classify-sentence';
import { isProse } from './clean-text';
import { composeDescription, formatSights, type Surroundings } from './compose-description';
import { editDescription } from './edit-description';
import { removeCutEnding } from './remove-cut-ending';
import { selectSubject } from './select-subject';

/** The amenities that a line mentions, in this order, and how near each must be. */
const MENTION_RADII_M: [AmenityKind, number][] = [
  ['parking', 400],
  ['toilets', 300],
  ['station', 1500],
  ['water', 200],
  ['hut', 500],
  ['picnic', 200],
];
const MAX_MENTION_RADIUS_M = Math.max(...MENTION_RADII_M.map(([, radiusM]) => radiusM));
const MAX_AMENITY_COUNT = 2;

const VILLAGE_RADIUS_M = 800;
const MAX_SIGHT_COUNT = 3;

const COMMUNE_DEFINITION =
  /\b(?:est|is) (?:une?|an?) [^.]{0,40}\b(?:commune|ville|village|town)\b[^.]*\b(?:département|department|française?|France)/;

interface DescriptionEvidence {
  records: readonly SourceRecord[];
  amenities: readonly Amenity[];
  geography: Geography;
}

function editSourceText(place: CataloguePlace, text: string | null): string | null {
  if (!text) return null;
  // The text of a hike is its directions, of which every sentence counts.
  if (place.category === 'trail')
    return (/(?:…|\.{3})$/.test(text) ? removeCutEnding(text) : text) || null;
  const sources = place.sourceIds.map((id) => getSource({ id }));
  // The text of an OSM feature is usually its Wikidata label: "Sommet franco-italien".
  if (sources.includes('osm') && !isProse(text) && parseName(text).kind && countSights(text) < 2)
    return null;
  const editedText = editDescription(text, {
    name: place.name,
    isNotice: sources.includes('merimee') || sources.includes('museofile'),
    isVillageArticle: place.category === 'village' && COMMUNE_DEFINITION.test(text),
  });
  return editedText ?? null;
}

function listAmenities(
  place: CataloguePlace,
  index: PointIndex<Amenity>,
): Surroundings['amenities'] {
  const neighbors = index.findWithin(place, MAX_MENTION_RADIUS_M);
  return MENTION_RADII_M.flatMap(([kind, radiusM]) => {
    // A village has no entrance to measure a short distance from.
    if (place.category === 'village' && kind !== 'station') return [];
    const distanceM = neighbors.find(({ point }) => point.kind === kind)?.distanceM ?? Infinity;
    return distanceM <= radiusM ? { kind, distanceM } : [];
  }).slice(0, MAX_AMENITY_COUNT);
}

/** The text of an operator's own file gets no addition. */
function hasCustomSource({ sourceIds }: CataloguePlace): boolean {
  return sourceIds.some((id) => getSource({ id }) === 'other');
}

function isSight(place: CataloguePlace): boolean {
  return (
    !['village', 'trail', 'market'].includes(place.category) &&
    isVisitable(place) &&
    !place.isImportedLandmark &&
    !place.parentSourceId &&
    !place.labels.includes('private_property')
  );
}

/** Edits the text of each place, and composes a line in both languages where none remains. */
export function finishDescriptions(
  places: readonly CataloguePlace[],
  { records, amenities, geography }: DescriptionEvidence,
): void {
  const amenityIndex = createPointIndex(
    amenities.filter((amenity) => amenity.kind !== 'water' || isDrinkingWater(amenity)),
  );
  const sightIndex = createPointIndex(places.filter(isSight));
  const beachTypes = new Map(
    records.flatMap(({ id, beachType }) => (beachType ? [[id, beachType] as const] : [])),
  );

  function listSightNames(village: CataloguePlace): string[] {
    return sightIndex
      .findWithin(village, VILLAGE_RADIUS_M, ({ commune }) => commune === village.commune)
      .map(({ point }) => point)
      .sort((left, right) => right.notability - left.notability)
      .slice(0, MAX_SIGHT_COUNT)
      .map(({ name }) => name);
  }

  for (const place of places) {
    let fr = editSourceText(place, place.descriptionFr);
    let en = editSourceText(place, place.descriptionEn);
    const isVillage = place.category === 'village';
    const sightNames = isVillage ? listSightNames(place) : [];
    if (!fr && !en) {
      const subject = selectSubject(place, {
        beachType: place.sourceIds.map((id) => beachTypes.get(id)).find(Boolean),
        population: isVillage
          ? geography.communes.findByName(place.name, place)?.population
          : undefined,
      });
      ({ fr, en } = composeDescription(place, subject, {
        amenities: isVisitable(place) ? listAmenities(place, amenityIndex) : [],
        sightNames,
      }));
    } else if (sightNames.length > 0 && !hasCustomSource(place) && countSights(fr ?? '') < 2) {
      // Little remains of a village's article once its administration is removed.
      fr &&= `${fr}\n\n${formatSights(sightNames, 'fr')}`;
      en &&= `${en}\n\n${formatSights(sightNames, 'en')}`;
    }
    place.descriptionFr = fr;
    place.descriptionEn = en;
  }
}
