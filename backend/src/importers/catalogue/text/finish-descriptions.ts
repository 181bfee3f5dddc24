import type { Amenity } from '@vadrouille/domain/amenities/amenity';
import { isVisitable } from '@vadrouille/domain/places/access';

import type { Geography } from '../../../geography/create-geography';
import { parseName } from '../../../geography/names/parse-name';
import { createPointIndex } from '../../../geography/point-index';
import {
  composeDescription,
  formatSights,
} from '../../../modules/places/descriptions/compose-description';
import { createAmenityIndex } from '../../../modules/places/descriptions/mentioned-amenities';
import { selectSubject } from '../../../modules/places/descriptions/select-subject';
import type { PlaceOverrides } from '../../../modules/places/places.tables';
import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { SourceRecord } from '../source-record';
import { getSource } from '../sources';
import { countSights, isCommuneArticle } from './classify-sentence';
import { isProse } from './clean-text';
import { editDescription } from './edit-description';
import { removeCutEnding } from './remove-cut-ending';

const VILLAGE_RADIUS_M = 800;
const MAX_SIGHT_COUNT = 3;

interface DescriptionEvidence {
  records: readonly SourceRecord[];
  amenities: readonly Amenity[];
  geography: Geography;
  /** Moderators' edits, which a composed line follows. */
  overridesBySourceId?: ReadonlyMap<string, PlaceOverrides>;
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
    isVillageArticle: place.category === 'village' && isCommuneArticle(text),
  });
  return editedText ?? null;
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
  { records, amenities, geography, overridesBySourceId }: DescriptionEvidence,
): void {
  const amenityIndex = createAmenityIndex(amenities);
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
    const overrides = place.sourceIds.flatMap((id) => overridesBySourceId?.get(id) ?? []);
    const editedPlace = overrides.reduceRight<CataloguePlace>(
      (result, values) => ({ ...result, ...values }),
      place,
    );
    const isVillage = editedPlace.category === 'village';
    const sightNames = isVillage ? listSightNames(editedPlace) : [];
    if (!fr && !en) {
      const subject = selectSubject(editedPlace, {
        beachType: place.sourceIds.map((id) => beachTypes.get(id)).find(Boolean),
        population: isVillage
          ? geography.communes.findByName(place.name, place)?.population
          : undefined,
      });
      place.descriptionParts = { subject, sightNames };
      ({ fr, en } = composeDescription(editedPlace, place.descriptionParts, amenityIndex));
    } else if (sightNames.length > 0 && !hasCustomSource(place) && countSights(fr ?? '') < 2) {
      // Little remains of a village's article once its administration is removed.
      fr &&= `${fr}\n\n${formatSights(sightNames, 'fr')}`;
      en &&= `${en}\n\n${formatSights(sightNames, 'en')}`;
    }
    place.descriptionFr = fr;
    place.descriptionEn = en;
  }
}
