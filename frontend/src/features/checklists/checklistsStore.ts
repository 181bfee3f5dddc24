import { checklistSchema, type Checklist } from '@vadrouille/domain/checklists/checklist';
import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { z } from 'zod';

import { createPersistedStore } from '@/services/storage/createPersistedStore';

/** `checklists` is ordered from the most recently created or opened. */
export const checklistsStore = createPersistedStore({
  name: 'checklists',
  version: 2,
  schema: z.object({ checklists: z.array(checklistSchema) }),
  // Version 2 adds item keys, and `date`, which the schema defaults to null.
  migrations: { 1: (state) => state },
  initialState: { checklists: [] },
});

function updateChecklists(update: (checklists: Checklist[]) => Checklist[]): void {
  checklistsStore.update(({ checklists }) => ({ checklists: update(checklists) }));
}

export function findPlaceChecklist(
  placeId: string,
  checklists: Checklist[] = checklistsStore.getState().checklists,
): Checklist | undefined {
  return checklists.find(({ place }) => place?.id === placeId);
}

export function usePlaceChecklist(placeId: string): Checklist | undefined {
  return checklistsStore.useStore(({ checklists }) => findPlaceChecklist(placeId, checklists));
}

/** Changes nothing when `checklist.place` already has a checklist. */
export function addChecklist(checklist: Checklist): void {
  updateChecklists((checklists) => {
    const isDuplicate = checklists.some(({ place }) => place && place.id === checklist.place?.id);
    return isDuplicate ? checklists : [checklist, ...checklists];
  });
}

export function updateChecklist(
  checklistId: string,
  update: (checklist: Checklist) => Checklist,
): void {
  updateChecklists((checklists) =>
    checklists.map((checklist) => (checklist.id === checklistId ? update(checklist) : checklist)),
  );
}

export function setChecklistDate(checklistId: string, date: string | null): void {
  updateChecklist(checklistId, (checklist) => ({ ...checklist, date }));
}

export function deleteChecklist(checklistId: string): void {
  updateChecklists((checklists) => checklists.filter(({ id }) => id !== checklistId));
}

/** Returns a function that restores `checklist` at its index, over a newer one of its place. */
export function deleteChecklistReversibly(checklist: Checklist): () => void {
  const index = checklistsStore.getState().checklists.findIndex(({ id }) => id === checklist.id);
  deleteChecklist(checklist.id);
  const remainingIds = new Set(checklistsStore.getState().checklists.map(({ id }) => id));
  return () =>
    updateChecklists((checklists) => {
      const others = checklists.filter(
        ({ id, place }) => remainingIds.has(id) || !place || place.id !== checklist.place?.id,
      );
      return [...others.slice(0, index), checklist, ...others.slice(index)];
    });
}

export function moveChecklistToFront(checklistId: string): void {
  updateChecklists((checklists) => [
    ...checklists.filter(({ id }) => id === checklistId),
    ...checklists.filter(({ id }) => id !== checklistId),
  ]);
}

/** Replaces the copy stored for `placeId`. `place.id` differs from it after a catalogue merge. */
export function refreshChecklistPlace(placeId: string, place: SavedPlace): void {
  updateChecklists((checklists) =>
    checklists.map((checklist) =>
      checklist.place?.id === placeId ? { ...checklist, place } : checklist,
    ),
  );
}
