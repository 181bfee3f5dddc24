import { summarizeGeometry } from '@vadrouille/domain/walks/summarize-walk';
import { type WalkSummary, walkSummarySchema } from '@vadrouille/domain/walks/walk';
import {
  type Walk,
  type WalkGeometry,
  walkGeometrySchema,
} from '@vadrouille/domain/walks/walk-geometry';

import { createTimeSlicer } from '../createTimeSlicer';
import { createUuid } from '../createUuid';
import { deleteTextFile } from '../files/textFiles';
import { decodeStoredState, encodeStoredState, type StoredFormat } from '../storage/storedState';
import { deleteDraft } from './drawingDrafts';
import { deleteWalkFile, readWalkFile, writeWalkFile } from './walkFiles';
import { findWalk, walksStore } from './walksStore';

export const WALK_GEOMETRY_FORMAT: StoredFormat<WalkGeometry> = {
  version: 1,
  schema: walkGeometrySchema,
};

export type WalkInput = Pick<Walk, 'name' | 'origin' | 'track'> & Partial<Walk>;

function getGeometryPath(walkId: string): string {
  return `walks/${walkId}.json`;
}

/** The text file of what the server last computed for the walk. */
export function getWalkReportPath(walkId: string): string {
  return `walk-reports/${walkId}.json`;
}

/** Replaces the entries that have the same ids. Their files must have been written. */
export function addToIndex(...summaries: WalkSummary[]): Promise<boolean> {
  const ids = new Set(summaries.map(({ id }) => id));
  return walksStore.commit(({ walks }) => ({
    walks: [...summaries, ...walks.filter(({ id }) => !ids.has(id))].sort(
      (left, right) => right.createdAt - left.createdAt,
    ),
  }));
}

function removeFromIndex(walkId: string): Promise<boolean> {
  return walksStore.commit(({ walks }) => ({ walks: walks.filter(({ id }) => id !== walkId) }));
}

export async function writeWalkGeometry(walkId: string, geometry: WalkGeometry): Promise<void> {
  await writeWalkFile(getGeometryPath(walkId), encodeStoredState(geometry, WALK_GEOMETRY_FORMAT));
  await deleteTextFile(getWalkReportPath(walkId));
}

/** Creates a walk, or replaces the one of `input.id`. Rejects when it is not stored. */
export async function saveWalk(input: WalkInput): Promise<WalkSummary> {
  const { id = createUuid(), waypoints = [] } = input;
  const geometry = { ...input, waypoints };
  const previous = findWalk(id);
  const yieldIfDue = createTimeSlicer();
  const summary = walkSummarySchema.parse({
    ...previous,
    ...input,
    ...summarizeGeometry(id, geometry),
    id,
    createdAt: input.createdAt ?? previous?.createdAt ?? Date.now(),
    updatedAt: input.updatedAt ?? Date.now(),
  });
  await yieldIfDue();
  await writeWalkGeometry(id, geometry);
  const isStored = await addToIndex(summary);
  if (isStored) return summary;
  // The caller retries with a new id, so the pending index entry would become a duplicate.
  if (!previous) await removeFromIndex(id);
  throw new Error(`The index entry of walk ${id} was not stored`);
}

/** Rejects when the walk's file is missing or unreadable. */
export async function readWalkGeometry(walkId: string): Promise<WalkGeometry> {
  const text = await readWalkFile(getGeometryPath(walkId));
  const result = decodeStoredState(text ?? '', WALK_GEOMETRY_FORMAT);
  if (result.status !== 'valid') {
    throw new Error(`The file of walk ${walkId} cannot be read (${result.status})`);
  }
  return result.state;
}

/** Returns null for an id that is not in the index. */
export async function readWalk(walkId: string): Promise<Walk | null> {
  const summary = findWalk(walkId);
  return summary ? { ...summary, ...(await readWalkGeometry(walkId)) } : null;
}

/** Resolves with a function that restores the walk. */
export async function deleteWalk(summary: WalkSummary): Promise<() => Promise<void>> {
  const path = getGeometryPath(summary.id);
  const text = await readWalkFile(path);
  const restoreDraft = deleteDraft(summary.id);
  // A file that the stored index still lists must remain.
  if (await removeFromIndex(summary.id)) {
    await Promise.all([deleteWalkFile(path), deleteTextFile(getWalkReportPath(summary.id))]);
  }
  return async () => {
    if (text !== null) await writeWalkFile(path, text);
    restoreDraft();
    await addToIndex(summary);
  };
}
