import { BackupError } from '@vadrouille/domain/backup/backup-format';
import type { MergeCounts } from '@vadrouille/domain/backup/merge-items';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';

import type { PickedFile } from '@/services/files/pickedFile';
import { waitForDelay } from '@/services/waitForDelay';
import { findWalk, walksStore } from '@/services/walks/walksStore';
import {
  addToIndex,
  readWalkGeometry,
  WALK_GEOMETRY_FORMAT,
  writeWalkGeometry,
} from '@/services/walks/walkStorage';

import { BACKUP_LISTS, decodeRecord, hydrateBackupStores, type ListType } from './backupStores';
import { readBackup } from './readBackup';

export type RestoreReport = Partial<Record<ListType | 'walks', MergeCounts>>;

type ProgressListener = (progress: number) => void;

interface RestorePlan {
  listRestorers: Map<ListType, () => Promise<MergeCounts>>;
  walks: WalkSummary[];
}

/** Reads the whole file, and writes nothing. */
async function validateBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestorePlan> {
  const plan: RestorePlan = { listRestorers: new Map(), walks: [] };
  const trackIds = new Set<string | undefined>();
  await readBackup(file, async (record, progress) => {
    const { type } = record;
    if (type === 'walks') plan.walks = decodeRecord(record, walksStore.format).walks;
    else if (type === 'track') {
      decodeRecord(record, WALK_GEOMETRY_FORMAT);
      trackIds.add(record.id);
    } else plan.listRestorers.set(type, BACKUP_LISTS[type].prepareRestore(record));
    onProgress(progress);
    await waitForDelay(0);
  });
  const walk = plan.walks.find(({ id }) => !trackIds.has(id));
  if (walk) throw new BackupError('damaged', `Walk ${walk.id} has no track record`);
  return plan;
}

/** Returns the index entry under which to write the backup's track, or null to keep the device's. */
async function selectIndexEntry(walk: WalkSummary): Promise<WalkSummary | null> {
  const current = findWalk(walk.id);
  if (!current || current.updatedAt < walk.updatedAt) return walk;
  return readWalkGeometry(walk.id).then(
    () => null,
    () => current,
  );
}

async function restoreWalks(
  file: PickedFile,
  walks: WalkSummary[],
  onProgress: ProgressListener,
): Promise<MergeCounts> {
  const pendingWalks = new Map(walks.map((walk) => [walk.id, walk]));
  const walkCount = pendingWalks.size;
  const entries: WalkSummary[] = [];
  let isStored: boolean;
  try {
    await readBackup(file, async (record, progress) => {
      const walk = record.type === 'track' && pendingWalks.get(record.id ?? '');
      if (!walk) return;
      pendingWalks.delete(walk.id);
      const entry = await selectIndexEntry(walk);
      if (entry) {
        await writeWalkGeometry(walk.id, decodeRecord(record, WALK_GEOMETRY_FORMAT));
        entries.push(entry);
      }
      onProgress(progress);
      await waitForDelay(0);
    });
  } finally {
    // After a failure too, so that no written file is left without an index entry.
    isStored = await addToIndex(...entries);
  }
  if (!isStored) throw new Error(`The index entries of ${entries.length} walks were not stored`);
  const restoredCount = entries.length;
  return { restoredCount, presentCount: walkCount - restoredCount, overLimitCount: 0 };
}

/** Adds what the device lacks. An invalid file rejects with a `BackupError` before any write. */
export async function restoreBackup(
  file: PickedFile,
  onProgress: ProgressListener,
): Promise<RestoreReport> {
  const plan = await validateBackup(file, (progress) => onProgress(progress / 2));
  await hydrateBackupStores();
  const report: RestoreReport = {};
  for (const [type, restoreList] of plan.listRestorers) report[type] = await restoreList();
  report.walks = await restoreWalks(file, plan.walks, (progress) => onProgress((1 + progress) / 2));
  return report;
}
