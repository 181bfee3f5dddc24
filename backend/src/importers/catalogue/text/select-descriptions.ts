import { greatest } from 'd3-array';

import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { Cluster } from '../merge/candidate';
import type { CleanRecord } from '../source-record';
import { countSights, isCommuneArticle } from './classify-sentence';
import { isProse } from './clean-text';
import { editDescription } from './edit-description';

type DescriptionField = 'descriptionFr' | 'descriptionEn';

/** A text that names this many sights is not replaced by one from a less trusted source. */
const SUFFICIENT_SIGHT_COUNT = 3;

function scoreDescription(description: string, { name, category }: CleanRecord): number {
  const isVillageArticle = category === 'village' && isCommuneArticle(description);
  const text = editDescription(description, { name, isVillageArticle });
  if (!text) return isProse(description) ? 1 : 0;
  return (isProse(text) ? 3 : 2) + Math.min(countSights(text), SUFFICIENT_SIGHT_COUNT);
}

function selectDescription(cluster: Cluster, field: DescriptionField): string | null {
  const descriptions = [...new Set(cluster.flatMap(({ record }) => record[field] ?? []))];
  if (descriptions.length < 2) return descriptions[0] ?? null;
  return (
    greatest(descriptions, (text: string) => scoreDescription(text, cluster[0].record)) ?? null
  );
}

/**
 * Selects the source texts that say the most about what there is to see. They stay whole, as
 * evidence for the ranking, until `finishDescriptions` edits them.
 */
export function selectDescriptions(cluster: Cluster): Pick<CataloguePlace, DescriptionField> {
  return {
    descriptionFr: selectDescription(cluster, 'descriptionFr'),
    descriptionEn: selectDescription(cluster, 'descriptionEn'),
  };
}
