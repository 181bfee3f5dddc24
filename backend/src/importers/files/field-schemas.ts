import { latSchema, lonSchema } from '@vadrouille/domain/geo/geo-query';
import { z } from 'zod';

import { ImportError } from '../../infrastructure/import-error';

/** Length at which an invalid value is cut in a message, in characters. */
const QUOTED_VALUE_MAX_LENGTH = 60;

/** PostgreSQL stores neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTERS = /[\0\p{Cs}]/gu;

export const requiredText = z
  .string()
  .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim())
  .min(1, 'must not be empty');

/** Makes a field optional, reading null and blank text as absent. */
export function allowBlank<Output>(
  schema: z.ZodType<Output>,
): z.ZodOptional<z.ZodType<Output | undefined>> {
  return z
    .preprocess(
      (value) =>
        value === null || (typeof value === 'string' && !value.trim()) ? undefined : value,
      schema.optional(),
    )
    .optional();
}

export const optionalText = allowBlank(requiredText);

export const identifier = z.preprocess(
  (value) => (typeof value === 'number' ? String(value) : value),
  requiredText.max(200),
);

/** Also accepts a number written as text, with a decimal comma or spaces between digit groups. */
export function allowNumericText(schema: z.ZodType<number>): z.ZodType<number> {
  return z.preprocess((value) => {
    if (typeof value !== 'string') return value;
    const text = value.replace(/\s/g, '').replace('−', '-').replace(',', '.');
    return /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text) ? Number(text) : value;
  }, schema);
}

export const latitude = allowNumericText(latSchema);
export const longitude = allowNumericText(lonSchema);
export const webUrl = requiredText.pipe(z.url({ protocol: /^https?$/ }));

/** Names each invalid field, with its value when the schema ran with `reportInput`. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map(({ path, message, input }) => {
      const field = path.join('.') || 'value';
      if (input === undefined || input === null || input === '') return `${field} is missing`;
      return `${field} (${JSON.stringify(input).slice(0, QUOTED_VALUE_MAX_LENGTH)}): ${message}`;
    })
    .join('; ');
}

/** Validates input without which the whole file is unusable. `prefix` starts the error message. */
export function parseOrThrow<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  prefix: string,
): Output {
  const result = schema.safeParse(input, { reportInput: true });
  if (!result.success) throw new ImportError(`${prefix}: ${describeIssues(result.error)}`);
  return result.data;
}
