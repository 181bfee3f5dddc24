import { z } from 'zod';

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string().describe('For programmers. The app translates `code` and `fields`.'),
    fields: z
      .record(z.string(), z.string())
      .optional()
      .describe('Maps each invalid field to an error code.'),
  }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
