import { z } from 'zod';

/** The classes of the European bathing water directive, best first. */
export const BATHING_GRADES = ['excellent', 'good', 'sufficient', 'poor'] as const;

export const bathingQualitySchema = z.object({ year: z.int(), grade: z.enum(BATHING_GRADES) });
export type BathingQuality = z.infer<typeof bathingQualitySchema>;

/** The latest published period in which the water is monitored. It does not imply a lifeguard. */
export const bathingSeasonSchema = z.object({ startDate: z.iso.date(), endDate: z.iso.date() });
export type BathingSeason = z.infer<typeof bathingSeasonSchema>;
