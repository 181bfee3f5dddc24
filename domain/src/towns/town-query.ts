import { z } from 'zod';

import { pageQuerySchema } from '../http/pagination';
import { SEARCH_TEXT_MAX_LENGTH } from '../places/limits';

export const townQuerySchema = pageQuerySchema.extend({
  q: z
    .string()
    .max(SEARCH_TEXT_MAX_LENGTH)
    .describe('Words of the name. The last one is a prefix.'),
});
export type TownQuery = z.infer<typeof townQuerySchema>;
