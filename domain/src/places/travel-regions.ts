import { z } from 'zod';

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
