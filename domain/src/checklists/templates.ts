import { z } from 'zod';

import type { PlaceCategory } from '../places/category';

/** Devices store these keys: add new ones, but never rename or remove one. */
export const templateItemKeySchema = z.enum([
  'sunscreen',
  'towel',
  'water',
  'hat',
  'poles',
  'warm_layer',
  'food',
  'first_aid',
  'booked_ticket',
  'audio_guide',
  'identity_document',
  'phone_charger',
  // Only `suggestItems` returns the keys below.
  'rain_jacket',
  'windbreaker',
  'gloves',
  'extra_water',
  'headlamp',
]);
export type TemplateItemKey = z.infer<typeof templateItemKeySchema>;

type Template = readonly TemplateItemKey[];

const DEFAULT_TEMPLATE: Template = ['water', 'phone_charger'];
const HERITAGE_TEMPLATE: Template = ['booked_ticket', 'audio_guide', 'identity_document'];

const TEMPLATES_BY_CATEGORY: Partial<Record<PlaceCategory, Template>> = {
  beach: ['sunscreen', 'towel', 'water', 'hat'],
  trail: ['poles', 'warm_layer', 'food', 'water', 'first_aid'],
  castle: HERITAGE_TEMPLATE,
  museum: HERITAGE_TEMPLATE,
  monument: HERITAGE_TEMPLATE,
};

export function getChecklistTemplate(category: PlaceCategory): Template {
  return TEMPLATES_BY_CATEGORY[category] ?? DEFAULT_TEMPLATE;
}
