import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import { type Drawing, drawingSchema, type DrawnLeg } from '@vadrouille/domain/walks/drawing';
import { getLegKey, isSamePoint, listLegEnds } from '@vadrouille/domain/walks/edit-drawing';
import { z } from 'zod';

import { createPersistedStore } from '../storage/createPersistedStore';

const MAX_UNDO_COUNT = 50;

const draftSchema = drawingSchema.extend({
  walkId: z.uuid().optional().describe('The saved walk that is edited. Absent for a new one.'),
  history: z.array(drawingSchema.shape.points).describe('The earlier points, oldest first.'),
});
export type Draft = z.infer<typeof draftSchema>;

export const draftsStore = createPersistedStore({
  name: 'drawingDrafts',
  version: 1,
  schema: z.object({ drafts: z.array(draftSchema) }),
  initialState: { drafts: [] },
});

export function createDraft(walkId?: string, drawing: Drawing = { points: [], legs: {} }): Draft {
  return { ...drawing, walkId, history: [] };
}

/** Keeps the legs that any of `pointLists` uses, in either direction. */
export function selectLegs(legs: Drawing['legs'], pointLists: Coordinates[][]): Drawing['legs'] {
  const usedKeys = new Set(
    pointLists
      .flatMap(listLegEnds)
      .flatMap(({ from, to }) => [getLegKey(from, to), getLegKey(to, from)]),
  );
  return Object.fromEntries(Object.entries(legs).filter(([key]) => usedKeys.has(key)));
}

/** Updates the stored draft of `initialDraft.walkId`, or else stores an updated `initialDraft`. */
function updateDraft(initialDraft: Draft, update: (draft: Draft) => Draft): void {
  draftsStore.update(({ drafts }) => {
    const storedDraft = drafts.find(({ walkId }) => walkId === initialDraft.walkId);
    const draft = update(storedDraft ?? initialDraft);
    const legs = selectLegs(draft.legs, [draft.points, ...draft.history]);
    return { drafts: [...drafts.filter((other) => other !== storedDraft), { ...draft, legs }] };
  });
}

export function editPoints(
  initialDraft: Draft,
  edit: (points: Coordinates[]) => Coordinates[],
): void {
  updateDraft(initialDraft, (draft) => {
    const points = edit(draft.points);
    const isUnchanged =
      points.length === draft.points.length &&
      points.every((point, index) => isSamePoint(point, draft.points[index]));
    const history = [...draft.history, draft.points].slice(-MAX_UNDO_COUNT);
    return isUnchanged ? draft : { ...draft, points, history };
  });
}

export function undoEdit(initialDraft: Draft): void {
  updateDraft(initialDraft, (draft) => ({
    ...draft,
    points: draft.history.at(-1) ?? draft.points,
    history: draft.history.slice(0, -1),
  }));
}

/** A leg is stored by its ends, so the order in which replies arrive is irrelevant. */
export function storeLeg(initialDraft: Draft, key: string, leg: DrawnLeg): void {
  updateDraft(initialDraft, (draft) =>
    leg.isProvisional && draft.legs[key]
      ? draft
      : { ...draft, legs: { ...draft.legs, [key]: leg } },
  );
}

/** Returns a function that restores the draft. */
export function deleteDraft(walkId: string | undefined): () => void {
  const deletedDraft = draftsStore.getState().drafts.find((draft) => draft.walkId === walkId);
  draftsStore.update(({ drafts }) => ({
    drafts: drafts.filter((draft) => draft.walkId !== walkId),
  }));
  return () => deletedDraft && updateDraft(deletedDraft, (draft) => draft);
}
