import type { CataloguePlace } from '../../../modules/places/plan-place-changes';
import type { Cluster } from '../merge/candidate';
import { isProse } from './clean-text';

function selectDescription(descriptions: (string | undefined)[]): string | null {
  return descriptions.find(isProse) ?? descriptions.find(Boolean) ?? null;
}

export function selectDescriptions(
  cluster: Cluster,
): Pick<CataloguePlace, 'descriptionFr' | 'descriptionEn'> {
  return {
    descriptionFr: selectDescription(cluster.map(({ record }) => record.descriptionFr)),
    descriptionEn: selectDescription(cluster.map(({ record }) => record.descriptionEn)),
  };
}
