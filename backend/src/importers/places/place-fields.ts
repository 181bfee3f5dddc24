import { placeCategorySchema } from '@vadrouille/domain/places/category';
import { findDepartment } from '@vadrouille/domain/places/departments';
import { practicalInfoSchema } from '@vadrouille/domain/places/practical-info';
import { z } from 'zod';

import type { TrackSummary } from '../catalogue/source-record';
import { parseWebsiteUrl } from '../catalogue/sources';
import {
  allowBlank,
  allowNumericText,
  identifier,
  latitude,
  longitude,
  optionalText,
  requiredText,
} from '../files/field-schemas';
import {
  identifyRejection,
  MISSING_POSITION,
  type RowResult,
  validateRow,
} from '../sources/source-row';

/** In a CSV cell, a list is written `3,6`, `3;6`, `3|6` or `[3,6]`. */
function allowListText<Item>(item: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess(
    (value) =>
      typeof value === 'string' ? value.split(/[,;|[\]"]/).filter((part) => part.trim()) : value,
    z.array(item),
  );
}

/** "1,363" is 1363 in an English spreadsheet and 1.363 in a French one. */
const AMBIGUOUS_COUNT = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** "447.125" can only be a decimal, since no elevation reaches 10,000 m. */
const AMBIGUOUS_ELEVATION = /^([1-9]\d{0,2},|[1-9]\.)\d{3}$/;

function rejectDigitGroups(pattern: RegExp, schema: z.ZodType<number>): z.ZodType<number> {
  return z
    .unknown()
    .refine(
      (value) => typeof value !== 'string' || !pattern.test(value.trim()),
      'ambiguous separator; write a whole number without separators',
    )
    .pipe(allowNumericText(schema));
}

const optionalCount = allowBlank(rejectDigitGroups(AMBIGUOUS_COUNT, z.int32().nonnegative()));

/** A spreadsheet drops the leading zero of "06". */
const departmentCode = identifier
  .transform((code) => code.toUpperCase().padStart(2, '0'))
  .refine((code) => findDepartment(code), 'must be the code of a metropolitan department');

const PRACTICAL_FIELDS = practicalInfoSchema.shape;

const placeFieldsSchema = z.compile(
  z.object({
    id: identifier,
    name: optionalText,
    category: z.string().trim().toLowerCase().pipe(placeCategorySchema),
    lat: latitude,
    lon: longitude,
    commune: optionalText,
    departmentCode: allowBlank(departmentCode),
    descriptionFr: optionalText,
    descriptionEn: optionalText,
    elevationM: allowBlank(rejectDigitGroups(AMBIGUOUS_ELEVATION, z.number())),
    wikidata: optionalText,
    osm: optionalText,
    wikipedia: optionalText,
    wikipediaEn: optionalText,
    sitelinkCount: optionalCount,
    monthlyPageviews: optionalCount,
    labels: allowBlank(allowListText(requiredText)),
    marketWeekdays: allowBlank(allowListText(allowNumericText(z.int().min(1).max(7)))),
    openingHours: optionalText,
    fee: allowBlank(PRACTICAL_FIELDS.fee),
    websiteUrl: optionalText,
    wheelchairAccess: allowBlank(PRACTICAL_FIELDS.wheelchairAccess),
    dogAccess: allowBlank(PRACTICAL_FIELDS.dogAccess),
    lifeguard: allowBlank(PRACTICAL_FIELDS.lifeguard),
    beachType: allowBlank(z.enum(['sand', 'pebbles', 'sea', 'lake', 'river'])),
    commonsFile: optionalText,
    privatelyOwned: allowBlank(
      z.union([
        z.boolean(),
        requiredText.pipe(
          z.stringbool({
            truthy: ['true', 'vrai', 'yes', 'oui', '1'],
            falsy: ['false', 'faux', 'no', 'non', '0'],
          }),
        ),
      ]),
    ),
    attribution: optionalText,
  }),
);

export type PlaceFields = Partial<Record<keyof typeof placeFieldsSchema.shape, unknown>>;

export const PLACE_FIELD_NAMES = Object.keys(placeFieldsSchema.shape);

/** Validates the fields that Place GeoJSON and every CSV layout share. */
export function parsePlaceFields(fields: PlaceFields, track?: TrackSummary): RowResult {
  if (!fields.lat && !fields.lon) return identifyRejection(MISSING_POSITION, fields.id);
  const result = validateRow(placeFieldsSchema, fields, (values) => {
    const { openingHours, fee, websiteUrl, wheelchairAccess, dogAccess, lifeguard, ...record } =
      values;
    const practicalInfo = {
      openingHours,
      fee,
      websiteUrl: parseWebsiteUrl(websiteUrl),
      wheelchairAccess,
      dogAccess,
      lifeguard,
    };
    const hasPracticalInfo = Object.values(practicalInfo).some(Boolean);
    return {
      record: { ...record, ...(hasPracticalInfo && { practicalInfo }), ...(track && { track }) },
    };
  });
  return identifyRejection(result, fields.id);
}
