import type { FastifySchemaCompiler } from 'fastify';
import type { z } from 'zod';

/** Passes the `ZodError` itself to the error handler, which needs each issue's path and params. */
export const compileValidator: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const result = schema.safeParse(input);
    return result.success ? { value: result.data } : { error: result.error };
  };
