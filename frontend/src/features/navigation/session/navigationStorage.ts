import { localeSchema } from '@vadrouille/domain/i18n/locale';
import {
  type Checkpoint,
  checkpointSchema,
  createCheckpoint,
} from '@vadrouille/domain/navigation/checkpoint';
import { navigationPlanSchema } from '@vadrouille/domain/navigation/navigation-plan';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import { z } from 'zod';

import { createSerialQueue } from '@/services/createSerialQueue';
import { deleteTextFile, readTextFile, writeTextFile } from '@/services/files/textFiles';
import { createPersistedStore } from '@/services/storage/createPersistedStore';
import { decodeStoredState, encodeStoredState } from '@/services/storage/storedState';
import { showToast } from '@/services/toasts';

/** A navigation interrupted for longer (ms) is discarded, so that it does not restart days later. */
const RESUME_TIMEOUT_MS = 12 * HOUR_MS;

/** A track can exceed the size of an AsyncStorage entry, so the plan is a file. */
const PLAN_PATH = 'navigation/active-plan.json';

const planRecordSchema = z.object({
  id: z.uuid(),
  plan: navigationPlanSchema,
  /** The language in which the route was requested. */
  maneuverLocale: localeSchema,
});
export type PlanRecord = z.infer<typeof planRecordSchema>;

const PLAN_FORMAT = { version: 1, schema: planRecordSchema };

const version1Schema = z.looseObject({
  checkpoint: checkpointSchema.pick({ progressM: true, joinedAtM: true }).loose().nullable(),
});

function migrateVersion1(storedState: unknown): unknown {
  const { checkpoint, ...state } = version1Schema.parse(storedState);
  return { ...state, checkpoint: checkpoint && { ...checkpoint, ...createCheckpoint(checkpoint) } };
}

const navigationStore = createPersistedStore({
  name: 'navigation',
  isBackupExcluded: true,
  version: 2,
  migrations: { 1: migrateVersion1 },
  schema: z.object({
    isMuted: z.boolean(),
    checkpoint: checkpointSchema.extend({ planId: z.uuid(), savedAtMs: z.number() }).nullable(),
  }),
  initialState: { isMuted: false, checkpoint: null },
});

const enqueueFileOperation = createSerialQueue();

export function getIsMuted(): boolean {
  return navigationStore.getState().isMuted;
}

export function useIsMuted(): boolean {
  return navigationStore.useStore(({ isMuted }) => isMuted);
}

export function saveIsMuted(isMuted: boolean): void {
  navigationStore.update((state) => ({ ...state, isMuted }));
}

export function savePlan(record: PlanRecord): void {
  enqueueFileOperation(() =>
    writeTextFile(PLAN_PATH, encodeStoredState(record, PLAN_FORMAT)),
  ).catch(() => showToast({ tone: 'error', message: (t) => t('saveFailed', { ns: 'guidance' }) }));
}

/** Of `navigationState`, only the fields of a checkpoint are kept, and so no position. */
export function saveCheckpoint(planId: string, navigationState: Checkpoint): void {
  const checkpoint = { ...checkpointSchema.parse(navigationState), planId, savedAtMs: Date.now() };
  navigationStore.update((state) => ({ ...state, checkpoint }));
}

export function deleteSavedNavigation(): Promise<void> {
  navigationStore.update((state) => ({ ...state, checkpoint: null }));
  return enqueueFileOperation(() => deleteTextFile(PLAN_PATH));
}

/** Returns the interrupted navigation, if it can be resumed. The stores must be hydrated. */
export async function loadSavedNavigation(): Promise<{
  record: PlanRecord;
  checkpoint: Checkpoint;
} | null> {
  const { checkpoint } = navigationStore.getState();
  if (!checkpoint) return null;
  if (Date.now() - checkpoint.savedAtMs <= RESUME_TIMEOUT_MS) {
    const result = decodeStoredState((await readTextFile(PLAN_PATH)) ?? '', PLAN_FORMAT);
    if (result.status === 'valid' && result.state.id === checkpoint.planId) {
      return { record: result.state, checkpoint };
    }
    showToast({ tone: 'error', message: (t) => t('resumeFailed', { ns: 'guidance' }) });
  }
  await deleteSavedNavigation();
  return null;
}
