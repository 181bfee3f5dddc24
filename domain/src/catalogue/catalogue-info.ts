import { z } from 'zod';

export const catalogueInfoSchema = z.object({
  placeCount: z.int(),
  isDemo: z.boolean().describe('True when the catalogue is a sample and not the open data.'),
  attributions: z.array(z.string()).describe('Publisher and licence of each imported data set.'),
});
export type CatalogueInfo = z.infer<typeof catalogueInfoSchema>;
