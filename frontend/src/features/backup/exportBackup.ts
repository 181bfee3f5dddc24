import { BACKUP_MEDIA_TYPE, type BackupRecord } from '@vadrouille/domain/backup/backup-format';
import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';

import { saveFile } from '@/services/files/saveFile';
import { waitForDelay } from '@/services/waitForDelay';
import { listWalks, walksStore } from '@/services/walks/walksStore';
import { readWalkGeometry, WALK_GEOMETRY_FORMAT } from '@/services/walks/walkStorage';

import { BACKUP_LISTS, hydrateBackupStores, type ListType } from './backupStores';
import { createBackupStream, type RecordLoader } from './createBackupStream';

/** Resolves with the walks that are left out because their file is unreadable. */
export async function exportBackup(onProgress: (progress: number) => void): Promise<WalkSummary[]> {
  await hydrateBackupStores();
  const walks = listWalks();
  const omittedWalks = new Set<WalkSummary>();

  async function loadTrack(walk: WalkSummary, index: number): Promise<BackupRecord | null> {
    onProgress(index / walks.length);
    await waitForDelay(0);
    const state = await readWalkGeometry(walk.id).catch(() => null);
    if (state) return { type: 'track', id: walk.id, version: WALK_GEOMETRY_FORMAT.version, state };
    omittedWalks.add(walk);
    return null;
  }

  const loaders: RecordLoader[] = [
    ...(Object.keys(BACKUP_LISTS) as ListType[]).map((type): RecordLoader => async () => ({
      type,
      ...BACKUP_LISTS[type].getEnvelope(),
    })),
    ...walks.map((walk, index): RecordLoader => loadTrack.bind(null, walk, index)),
    async (): Promise<BackupRecord> => ({
      type: 'walks',
      version: walksStore.format.version,
      state: { ...walksStore.getState(), walks: walks.filter((walk) => !omittedWalks.has(walk)) },
    }),
  ];
  const now = new Date();
  await saveFile({
    name: `vadrouille-${getParisDate(now)}.jsonl`,
    mimeType: BACKUP_MEDIA_TYPE,
    content: createBackupStream(loaders, now),
  });
  return [...omittedWalks];
}
