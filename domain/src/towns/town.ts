import { z } from 'zod';

/** A town of the gazetteer, used as the centre of a search. */
export const townSchema = z.object({
  id: z.int(),
  name: z.string(),
  department: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
});
export type Town = z.infer<typeof townSchema>;
