import { BULLETIN_LEVELS, PHENOMENA, type Rating } from '@vadrouille/domain/bulletins/bulletin';
import { findDepartment } from '@vadrouille/domain/places/departments';
import { z } from 'zod';

import { getErrorMessage, ImportError } from '../../infrastructure/import-error';
import type { BulletinsTable } from '../../modules/bulletins/bulletins.tables';
import { parseOrThrow } from '../files/field-schemas';

/** The coast of a department has the department's code and this suffix. */
const COAST_SUFFIX = '10';

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));
const levelSchema = z.coerce.number().int().min(BULLETIN_LEVELS.green).max(BULLETIN_LEVELS.red);

const domainSchema = z.object({
  domain_id: z.string(),
  max_color_id: levelSchema,
  phenomenon_items: z.array(
    z.object({
      phenomenon_id: z.coerce.number(),
      phenomenon_max_color_id: levelSchema,
      timelaps_items: z
        .array(z.object({ begin_time: timeSchema, end_time: timeSchema, color_id: levelSchema }))
        .nullish(),
    }),
  ),
});

const mapSchema = z.object({
  product: z.object({
    update_time: timeSchema,
    periods: z.array(
      z.object({
        begin_validity_time: timeSchema,
        end_validity_time: timeSchema,
        timelaps: z.object({ domain_ids: z.array(domainSchema) }),
      }),
    ),
  }),
});

/** The publisher's directories also contain the map's commentary, which has no level. */
const textsSchema = z.object({ product: z.object({ type_cdp: z.literal('cdp_textes') }) });

function listWarnings(
  { phenomenon_items }: z.infer<typeof domainSchema>,
  period: Pick<Rating, 'startsAt' | 'endsAt'>,
): Rating[] {
  return phenomenon_items
    .flatMap(({ phenomenon_id, phenomenon_max_color_id, timelaps_items }): Rating[] => {
      const phenomenon = PHENOMENA[phenomenon_id - 1];
      // A flood has a level but no chronology.
      if (!timelaps_items?.length)
        return [{ ...period, phenomenon, level: phenomenon_max_color_id }];
      return timelaps_items.map(({ begin_time, end_time, color_id }) => ({
        startsAt: begin_time.toISOString(),
        endsAt: end_time.toISOString(),
        phenomenon,
        level: color_id,
      }));
    })
    .filter(({ level }) => level > BULLETIN_LEVELS.green);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new ImportError(`truncated or invalid JSON: ${getErrorMessage(cause)}`, { cause });
  }
}

/** Reads a `CDP_CARTE_EXTERNE.json` file as one bulletin per department and day. */
export function parseVigilance(text: string): BulletinsTable[] {
  const document = parseJson(text);
  if (textsSchema.safeParse(document).success) return [];
  const { product } = parseOrThrow(mapSchema, document, 'not a vigilance map');
  return product.periods.flatMap(({ begin_validity_time, end_validity_time, timelaps }) => {
    const period = {
      startsAt: begin_validity_time.toISOString(),
      endsAt: end_validity_time.toISOString(),
    };
    return timelaps.domain_ids.flatMap((domain): BulletinsTable[] => {
      const department = findDepartment(domain.domain_id);
      if (!department) return [];
      const coast = timelaps.domain_ids.find(
        ({ domain_id }) => domain_id === domain.domain_id + COAST_SUFFIX,
      );
      const warnings = [domain, coast ?? []].flat().flatMap((zone) => listWarnings(zone, period));
      const distinctWarnings = new Map(warnings.map((rating) => [JSON.stringify(rating), rating]));
      // The department's own level applies throughout when no phenomenon accounts for it.
      const isExplained = warnings.some(({ level }) => level >= domain.max_color_id);
      const level = isExplained ? BULLETIN_LEVELS.green : domain.max_color_id;
      return [
        {
          kind: 'vigilance',
          zoneCode: department.code,
          zoneName: department.name,
          issuedAt: product.update_time,
          startsAt: begin_validity_time,
          endsAt: end_validity_time,
          ratings: [...distinctWarnings.values(), { ...period, level }],
          isDemo: false,
        },
      ];
    });
  });
}
