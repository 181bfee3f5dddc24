import { placeAccessSchema } from '@vadrouille/domain/places/access';
import { placeCategorySchema } from '@vadrouille/domain/places/category';
import { PLACE_NAME_MAX_LENGTH, PLACE_NAME_MIN_LENGTH } from '@vadrouille/domain/places/limits';
import { z } from 'zod';

import {
  FRANCE_MAX_ELEVATION_M,
  FRANCE_MIN_ELEVATION_M,
  isInFrance,
} from '../../../geography/is-in-france';
import {
  allowBlank,
  allowNumericText,
  identifier,
  latitude,
  longitude,
  requiredText,
} from '../../files/field-schemas';
import { cleanDescription, cleanName } from '../text/clean-text';

/** About that of the most famous place. */
const NOTABILITY_MAX = 1000;

const keyword = z.string().trim().toLowerCase();

/** The columns of a corrections file. Every id is that of a source record. */
export const correctionFieldsSchema = z.object({
  id: identifier,
  name: allowBlank(
    requiredText.overwrite(cleanName).min(PLACE_NAME_MIN_LENGTH).max(PLACE_NAME_MAX_LENGTH),
  ),
  category: allowBlank(keyword.pipe(placeCategorySchema)),
  descriptionFr: allowBlank(requiredText.transform(cleanDescription)),
  descriptionEn: allowBlank(requiredText.transform(cleanDescription)),
  lat: allowBlank(latitude),
  lon: allowBlank(longitude),
  elevationM: allowBlank(
    allowNumericText(z.int().min(FRANCE_MIN_ELEVATION_M).max(FRANCE_MAX_ELEVATION_M)),
  ),
  minPopularity: allowBlank(allowNumericText(z.int().min(0).max(NOTABILITY_MAX))),
  role: allowBlank(keyword.pipe(z.enum(['destination', 'landmark', 'excluded']))),
  access: allowBlank(keyword.pipe(placeAccessSchema)),
  alternative: allowBlank(identifier),
  duplicateOf: allowBlank(identifier),
  partOf: allowBlank(identifier),
});

export const correctionSchema = correctionFieldsSchema.refine(
  ({ lat, lon }) =>
    lat === undefined || lon === undefined ? lat === lon : isInFrance({ lat, lon }),
  { path: ['lat'], message: 'lat and lon must both be set, to a position in France' },
);
export type Correction = z.infer<typeof correctionSchema>;

export type CorrectionsById = ReadonlyMap<string, Correction>;

/** A later correction of one id overrides the fields that it sets. */
export function indexCorrections(corrections: readonly Correction[]): CorrectionsById {
  const correctionsById = new Map<string, Correction>();
  for (const correction of corrections) {
    const fields = Object.entries(correction).filter(([, value]) => value !== undefined);
    correctionsById.set(correction.id, {
      id: correction.id,
      ...correctionsById.get(correction.id),
      ...Object.fromEntries(fields),
    });
  }
  return correctionsById;
}
