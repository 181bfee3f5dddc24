import { z } from 'zod';

export const idParamsSchema = z.object({ id: z.guid().toLowerCase() });

export const noContentResponse = { 204: z.undefined().describe('No content') };
