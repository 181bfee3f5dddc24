import { expandBoundingBox } from '@vadrouille/domain/geo/expand-bounding-box';
import type { Selectable } from 'kysely';

import type { Database } from '../../../infrastructure/database/database';
import { listAmenitiesInBox } from '../../amenities/amenities.service';
import { findDescriptionState, saveDescriptionParts } from '../imported-places.repository';
import { updatePlace } from '../place-editing.repository';
import type { PlacesTable } from '../places.tables';
import { composeDescription } from './compose-description';
import { createAmenityIndex, MAX_MENTION_RADIUS_M } from './mentioned-amenities';
import { selectSubject } from './select-subject';

/** Composes the line of an edited `place` again. A source's or a moderator's text is kept. */
export async function recomposeDescription(
  transaction: Database,
  place: Selectable<PlacesTable>,
  previousPlace: Selectable<PlacesTable>,
): Promise<void> {
  const { id, name, category, commune, lat, lon } = place;
  const state = await findDescriptionState(transaction, id);
  if (!state?.descriptionParts) return;
  const hasSameCategory = category === previousPlace.category;
  const parts = {
    subject: hasSameCategory
      ? state.descriptionParts.subject
      : selectSubject({ name, category, descriptionFr: null }, {}),
    sightNames:
      hasSameCategory && commune === previousPlace.commune ? state.descriptionParts.sightNames : [],
  };
  const bbox = expandBoundingBox([lon, lat, lon, lat], MAX_MENTION_RADIUS_M);
  const amenityIndex = createAmenityIndex(await listAmenitiesInBox(transaction, bbox));
  const { fr, en } = composeDescription(place, parts, amenityIndex);
  const { descriptionFr = fr, descriptionEn = en } = state.overrides ?? {};
  await updatePlace(transaction, id, { descriptionFr, descriptionEn });
  await saveDescriptionParts(transaction, id, parts);
}
