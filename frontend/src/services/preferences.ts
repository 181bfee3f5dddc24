import { LOCALES } from '@vadrouille/domain/i18n/locale';
import { routeAvoidanceSchema } from '@vadrouille/domain/routing/route';
import { unitSystemSchema } from '@vadrouille/domain/units/unit-system';
import { z } from 'zod';

import { createPersistedStore } from './storage/createPersistedStore';

export const LANGUAGE_PREFERENCES = ['system', ...LOCALES] as const;
export const APPEARANCE_PREFERENCES = ['system', 'light', 'dark'] as const;

const preferencesSchema = z.object({
  language: z.enum(LANGUAGE_PREFERENCES),
  units: unitSystemSchema,
  appearance: z.enum(APPEARANCE_PREFERENCES),
  routeAvoidances: z.array(routeAvoidanceSchema).optional(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

const preferencesStore = createPersistedStore<Preferences>({
  name: 'preferences',
  version: 1,
  schema: preferencesSchema,
  // Metric on every device, to match the signposts in France.
  initialState: { language: 'system', units: 'metric', appearance: 'system' },
});

export function usePreferences(): Preferences {
  return preferencesStore.useStore((preferences) => preferences);
}

export function getPreferences(): Preferences {
  return preferencesStore.getState();
}

export function updatePreferences(changes: Partial<Preferences>): void {
  preferencesStore.update((preferences) => ({ ...preferences, ...changes }));
}
