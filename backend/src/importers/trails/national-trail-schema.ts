import { getLengthM, measureTrack } from '@vadrouille/domain/trails/track';
import { z } from 'zod';

import { mergeUnorderedLines } from '../../modules/trails/gpx/merge-lines';
import { allowBlank, identifier, optionalText, requiredText, webUrl } from '../files/field-schemas';
import { lineGeometrySchema } from '../files/geometry-schemas';
import { type RowResult, validateRow } from '../sources/source-row';
import { convertPublishedProperties, publishedPropertiesSchema } from './published-attributes';
import { convertLineGeometry, createTrackFields } from './track';

/** Matches the values of `pratique` that mean walking or running. */
const ON_FOOT_ACTIVITY = /p[ée]destre|\bpied$|^trail$/i;

/** The schema has no licence field. Publisher and licence, by the host name of a trail's `url`. */
const PORTAL_ATTRIBUTIONS = new Map([
  ['destination.cevennes-parcnational.fr', 'Parc national des Cévennes, Licence Ouverte'],
]);

const identitySchema = z.object({
  id_local: allowBlank(identifier),
  producteur: optionalText,
  // The names of the two fields above in early versions of the schema.
  eid: allowBlank(identifier),
  proprietaire: optionalText,
});

const trailFeatureSchema = z.object({
  geometry: lineGeometrySchema,
  properties: publishedPropertiesSchema.extend({
    ...identitySchema.shape,
    nom_itineraire: optionalText,
    pratique: requiredText.normalize(),
    url: allowBlank(webUrl).catch(undefined),
    id_osm: allowBlank(identifier),
    presentation: optionalText,
    presentation_courte: optionalText,
  }),
});

export function isNationalTrail(properties: Record<string, unknown>): boolean {
  return 'nom_itineraire' in properties;
}

export function findNationalTrailId(properties: unknown): string | undefined {
  const { data } = identitySchema.safeParse(properties);
  const localId = data?.id_local ?? data?.eid;
  const producer = data?.producteur ?? data?.proprietaire;
  // An id is unique only within its producer's database.
  return localId && producer ? `rando:${producer}/${localId}` : localId;
}

/** Converts a feature of the French national schema for trails (itinéraires de randonnée). */
export function convertNationalTrail(feature: unknown): RowResult {
  return validateRow(trailFeatureSchema, feature, ({ geometry, properties }) => {
    const { pratique, url, id_osm: osmId } = properties;
    const id = findNationalTrailId(properties);
    const producer = properties.producteur ?? properties.proprietaire;
    if (!id) return { reason: 'invalid_row', message: 'properties.id_local is missing' };
    if (!ON_FOOT_ACTIVITY.test(pratique)) {
      return { reason: 'not_on_foot', message: `pratique is "${pratique}"` };
    }
    const track = mergeUnorderedLines(convertLineGeometry(geometry));
    const attributes = convertPublishedProperties(properties, getLengthM(measureTrack(track)));
    return {
      record: {
        id,
        producer,
        attribution: url && PORTAL_ATTRIBUTIONS.get(new URL(url).hostname),
        url,
        name: properties.nom_itineraire,
        category: 'trail',
        descriptionFr: properties.presentation ?? properties.presentation_courte,
        osm: osmId && `relation/${osmId}`,
        ...createTrackFields({ track, ...attributes }),
      },
    };
  });
}
