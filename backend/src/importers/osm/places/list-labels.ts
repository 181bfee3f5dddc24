import type { PlaceLabel } from '@vadrouille/domain/places/place-label';

import { mapLabels } from '../../catalogue/labels';
import type { Tags } from '../pbf/osm-elements';

/** No tag is established for these distinctions, so mappers name them in any of these. */
const VILLAGE_LABEL_KEYS = ['award', 'label', 'network', 'heritage:operator', 'description'];

export function listVillageLabels(tags: Tags): PlaceLabel[] {
  return mapLabels(VILLAGE_LABEL_KEYS.flatMap((key) => tags.get(key) ?? [])).filter(
    (label) => label === 'most_beautiful_village' || label === 'town_of_character',
  );
}

/** With the operator `mhs`, `heritage` is 2 for "classé" and 3 for "inscrit". */
export function listHeritageLabels(tags: Tags): PlaceLabel[] {
  const operators = tags.get('heritage:operator')?.split(';') ?? [];
  const monumentLevel =
    operators.includes('mhs') || tags.has('ref:mhs') ? tags.get('heritage') : undefined;
  const labels: PlaceLabel[] = [];
  if (operators.includes('whc')) labels.push('unesco');
  if (monumentLevel === '2') labels.push('classified_monument');
  if (monumentLevel === '3') labels.push('registered_monument');
  return labels;
}
