import { z } from 'zod';

/** A GPX file kept on the device until its submission is sent. */
export const storedGpxSchema = z.object({ id: z.uuid(), name: z.string().optional() });
export type StoredGpx = z.infer<typeof storedGpxSchema>;

export type GpxPickResult = StoredGpx | 'canceled' | 'too_large';
