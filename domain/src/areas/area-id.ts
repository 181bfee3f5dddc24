import { z } from 'zod';

/** Checks only the form of an id, so that a schema does not load the table of areas. */
export const areaIdSchema = z
  .string()
  .max(60)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
