import { z } from 'zod';

/** The server's operator, for the terms, privacy and contact pages. Null when not configured. */
export const operatorSchema = z.object({
  name: z.string().nullable(),
  postalAddress: z.string().nullable(),
  email: z.string(),
  hostingProvider: z.string().nullable(),
});
export type Operator = z.infer<typeof operatorSchema>;
