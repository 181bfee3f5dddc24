import type { AreaReference } from '@vadrouille/domain/areas/area-reference';

import type { IconName } from '@/theme/icons';

export const AREA_ICONS: Record<AreaReference['kind'], IconName> = {
  town: 'location-city',
  region: 'map',
  province: 'map',
  department: 'map',
  massif: 'terrain',
  valley: 'landscape',
  gorge: 'landscape',
  coast: 'waves',
  island: 'sailing',
  park: 'park',
  forest: 'forest',
  countryside: 'grass',
};
