import { type WalkSummary, walkSummarySchema } from '@vadrouille/domain/walks/walk';
import { z } from 'zod';

import { createPersistedStore } from '../storage/createPersistedStore';
import { walkIndexStorage } from './walkIndexStorage';

/** The index of the walks, from the most recently created. Each track is in its own file. */
export const walksStore = createPersistedStore({
  name: 'walks',
  storage: walkIndexStorage,
  version: 1,
  schema: z.object({ walks: z.array(walkSummarySchema) }),
  initialState: { walks: [] },
});

export function listWalks(): WalkSummary[] {
  return walksStore.getState().walks;
}

export function findWalk(walkId: string): WalkSummary | undefined {
  return listWalks().find(({ id }) => id === walkId);
}

export function useWalks(): WalkSummary[] {
  return walksStore.useStore(({ walks }) => walks);
}

export function useWalkSummary(walkId: string): WalkSummary | undefined {
  return walksStore.useStore(({ walks }) => walks.find(({ id }) => id === walkId));
}

export function updateWalk(walkId: string, changes: Partial<Omit<WalkSummary, 'id'>>): void {
  const updatedAt = Date.now();
  walksStore.update(({ walks }) => ({
    walks: walks.map((walk) => (walk.id === walkId ? { ...walk, updatedAt, ...changes } : walk)),
  }));
}
