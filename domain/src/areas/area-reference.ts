import { z } from 'zod';

import { translationsSchema } from '../i18n/locale';
import type { Town } from '../towns/town';
import { type Area, AREA_KINDS } from './area';

/** Names an area or a town, each of which has a page. */
export const areaReferenceSchema = z.object({
  kind: z.enum([...AREA_KINDS, 'town']),
  id: z.string(),
  name: translationsSchema,
  department: z.string().nullish().describe('The department of a town.'),
});
export type AreaReference = z.infer<typeof areaReferenceSchema>;

export const areaListSchema = z.object({ items: z.array(areaReferenceSchema) });
export type AreaList = z.infer<typeof areaListSchema>;

export function createAreaReference({ kind, id, name }: Area): AreaReference {
  return { kind, id, name };
}

export function createTownReference({ id, name, department }: Town): AreaReference {
  return { kind: 'town', id: String(id), name: { fr: name, en: name }, department };
}

/** Returns the path of the page, which is also its shared link. */
export function getAreaPath({ kind, id }: Pick<AreaReference, 'kind' | 'id'>): string {
  return `/${kind === 'town' ? 'town' : 'area'}/${id}`;
}
