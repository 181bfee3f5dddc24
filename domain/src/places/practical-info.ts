import { z } from 'zod';

/** The weekday tokens of the `opening_hours` syntax, in ISO order. */
export const OPENING_HOURS_WEEKDAYS: readonly string[] = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** The practical information of a place. An absent field is unknown. */
export const practicalInfoSchema = z
  .object({
    openingHours: z.string().describe("In OpenStreetMap's `opening_hours` syntax, or free text."),
    fee: z.enum(['free', 'paid', 'donation', 'conditional']),
    websiteUrl: z.string().describe('An HTTP or HTTPS URL.'),
    wheelchairAccess: z.enum(['yes', 'limited', 'no']),
    dogAccess: z.enum(['yes', 'leashed', 'outside', 'conditional', 'no']),
    lifeguard: z.enum(['yes', 'no']).describe('`yes` applies to the bathing season.'),
  })
  .partial();
export type PracticalInfo = z.infer<typeof practicalInfoSchema>;
