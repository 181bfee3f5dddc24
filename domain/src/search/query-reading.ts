import { z } from 'zod';

import { placeCategorySchema } from '../places/category';

/** `words` is text that is matched in names. `how` covers the hike and visit filters. */
const READING_PART_KINDS = ['what', 'town', 'area', 'how', 'when', 'words'] as const;

const readingPartSchema = z.object({
  kind: z.enum(READING_PART_KINDS),
  label: z.string().describe('The name of a town or area. Otherwise the words as typed.'),
  start: z.int().describe('With `end`, the UTF-16 range of `q` to delete to remove the part.'),
  end: z.int(),
  category: placeCategorySchema.optional(),
  areaId: z.string().optional(),
  townId: z.int().optional(),
  radiusKm: z.number().optional().describe('The distance searched around a town or a position.'),
  isWidened: z.boolean().optional().describe('`radiusKm` was increased to find a place.'),
  isDropped: z.boolean().optional().describe('The part was ignored to find a place.'),
});
export type ReadingPart = z.infer<typeof readingPartSchema>;

/** The parts of a text that was read as a question, in the order of the text. */
export const queryReadingSchema = z.object({ parts: z.array(readingPartSchema) });
export type QueryReading = z.infer<typeof queryReadingSchema>;

/** Returns `text` without the words of `part`. */
export function removeReadingPart(text: string, { start, end }: ReadingPart): string {
  return `${text.slice(0, start)} ${text.slice(end)}`.replace(/\s+/g, ' ').trim();
}
