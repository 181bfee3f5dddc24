import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

export const MOVEMENTS = ['pause', 'follow', 'stray'] as const;
export const SPEED_FACTORS = ['1', '5', '20'] as const;

const simulationSchema = z.object({
  /** Null selects the device's real position. */
  position: z.object({ lon: z.number(), lat: z.number() }).nullable(),
  movement: z.enum(MOVEMENTS),
  speedFactor: z.enum(SPEED_FACTORS),
});
export type Simulation = z.infer<typeof simulationSchema>;

/** Persisted, so that a reload resumes a navigation at the same position. */
export const simulationStore = createPersistedStore<Simulation>({
  name: 'simulatedLocation',
  version: 1,
  schema: simulationSchema,
  initialState: { position: null, movement: 'follow', speedFactor: '1' },
});

export function updateSimulation(changes: Partial<Simulation>): void {
  simulationStore.update((simulation) => ({ ...simulation, ...changes }));
}
