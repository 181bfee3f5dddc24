import { z } from 'zod';

import { directionSchema, matchCandidateSchema } from './map-matching';

/** The part of the state that is stored, from which a navigation resumes. */
export const checkpointSchema = z.object({
  /** Distance along the course's line. */
  progressM: z.number(),
  /** The progress at which the user joined the line. Null until then. */
  joinedAtM: z.number().nullable(),
  candidates: z.array(matchCandidateSchema).min(1),
  /** This and the fields below change only on a trail. */
  direction: directionSchema,
  /** The progress at which the walker joined the trail or reached an end, until they depart. */
  departureM: z.number().nullable(),
  /** True while the walker returns over the part that they have walked. */
  hasTurnedBack: z.boolean(),
  /** The parts of the line that the walker has been on, sorted and disjoint. */
  walkedRanges: z.array(z.tuple([z.number(), z.number()])),
  /** Distance walked along the line in either direction, without jumps. */
  odometerM: z.number(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Returns the checkpoint of a user who has followed the line from `joinedAtM` to `progressM`. */
export function createCheckpoint({
  progressM,
  joinedAtM,
}: Pick<Checkpoint, 'progressM' | 'joinedAtM'>): Checkpoint {
  const startM = Math.min(joinedAtM ?? progressM, progressM);
  return {
    progressM,
    joinedAtM: joinedAtM === null ? null : startM,
    candidates: [{ distanceM: progressM, direction: 1, joinedAtM: startM, costM: 0 }],
    direction: 1,
    departureM: null,
    hasTurnedBack: false,
    walkedRanges: startM < progressM ? [[startM, progressM]] : [],
    odometerM: progressM - startM,
  };
}
