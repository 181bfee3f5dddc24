import { z } from 'zod';

export const authorSchema = z.object({ id: z.uuid(), displayName: z.string().nullable() });
export type Author = z.infer<typeof authorSchema>;
