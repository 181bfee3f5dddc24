import { z } from 'zod';

import { type AreaExtent, type AreaSite, isInArea } from '../areas/area';

export const TRAVEL_REGION_IDS = [
  'pyrenees',
  'alps',
  'brittany',
  'provence',
  'dordogne',
  'corsica',
  'normandy',
  'loire_valley',
  'alsace',
  'auvergne',
  'jura',
  'riviera',
] as const;

/** A region as travellers name it, which need not be an administrative region. */
export const travelRegionIdSchema = z.enum(TRAVEL_REGION_IDS);
export type TravelRegionId = z.infer<typeof travelRegionIdSchema>;

/**
 * Historical regions follow their departments. Mountains, valleys and coasts are outlined to about
 * 10 km, and loosely across a border or the sea, where the catalogue has no place.
 */
// prettier-ignore
export const TRAVEL_REGION_EXTENTS = {
  pyrenees: {
    polygon: [
      [-1.7, 43.34], [-1.25, 43.34], [-0.6, 43.17], [-0.05, 43.14], [0.6, 43.07], [1.35, 43.1],
      [1.9, 42.97], [2.25, 42.95], [2.7, 42.9], [2.62, 42.6], [3.05, 42.51], [3.1, 42.2],
      [1.5, 42.2], [-1.7, 42.8],
    ],
  },
  alps: {
    polygon: [
      [6.3, 46.46], [7.2, 46.46], [7.8, 44.1], [7.6, 43.87], [7.2, 43.87], [6.8, 43.76],
      [6.2, 43.7], [6.1, 44.0], [5.85, 44.2], [5.3, 44.35], [5.1, 44.65], [5.13, 44.95],
      [5.4, 45.12], [5.6, 45.35], [5.75, 45.6], [5.8, 45.85], [5.95, 46.05], [6.25, 46.2],
    ],
  },
  brittany: { departmentCodes: ['22', '29', '35', '56'] },
  provence: { departmentCodes: ['04', '13', '83', '84'] },
  dordogne: { departmentCodes: ['24'] },
  corsica: { departmentCodes: ['2A', '2B'] },
  normandy: { departmentCodes: ['14', '27', '50', '61', '76'] },
  loire_valley: {
    polygon: [
      [-0.95, 47.5], [-0.55, 47.62], [0.2, 47.45], [0.75, 47.55], [1.25, 47.72], [1.85, 48.0],
      [2.3, 47.95], [2.8, 47.68], [2.65, 47.55], [1.95, 47.7], [1.65, 47.4], [1.65, 47.1],
      [1.0, 47.05], [0.2, 47.05], [-0.3, 47.08], [-0.95, 47.28],
    ],
  },
  alsace: { departmentCodes: ['67', '68'] },
  auvergne: { departmentCodes: ['03', '15', '43', '63'] },
  jura: {
    polygon: [
      [5.6, 45.62], [5.33, 45.9], [5.3, 46.3], [5.45, 46.7], [5.72, 47.06], [5.98, 47.28],
      [6.4, 47.4], [7.1, 47.45], [7.1, 47.1], [6.12, 46.35], [5.88, 46.1], [5.78, 45.8],
    ],
  },
  riviera: {
    polygon: [
      [5.85, 42.9], [5.85, 43.17], [6.35, 43.25], [6.7, 43.5], [6.88, 43.72], [7.2, 43.8],
      [7.6, 43.85], [7.6, 43.6], [6.6, 42.9],
    ],
  },
} satisfies Record<TravelRegionId, AreaExtent>;

export function isInTravelRegion(site: AreaSite, regionId: TravelRegionId): boolean {
  return isInArea(site, TRAVEL_REGION_EXTENTS[regionId]);
}
