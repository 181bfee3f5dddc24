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

/** A field's code is `params.code` for a refinement that sets it, or else zod's issue code. */
export function getFieldCode(issue: z.core.$ZodIssue): string {
  const customCode: unknown = issue.code === 'custom' ? issue.params?.code : undefined;
  return typeof customCode === 'string' ? customCode : issue.code;
}
