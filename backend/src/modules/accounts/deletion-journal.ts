import { z } from 'zod';

import { defineJob } from '../../infrastructure/jobs/job';
import type { ObjectStorage } from '../../infrastructure/object-storage/object-storage';

// One empty object per deleted account, named by its random id. The journal is outside the
// database, so restoring an earlier backup does not shorten it.

const JOURNAL_DIRECTORY = 'deleted-accounts';

export function recordDeletion(objectStorage: ObjectStorage, userId: string): Promise<void> {
  return objectStorage.putObject(`${JOURNAL_DIRECTORY}/${userId}`, Buffer.alloc(0));
}

export async function listDeletedUserIds(objectStorage: ObjectStorage): Promise<string[]> {
  const names = await objectStorage.listObjectNames(JOURNAL_DIRECTORY);
  return names.filter((name) => z.guid().safeParse(name).success);
}

export const recordDeletionJob = defineJob({
  name: 'record_account_deletion',
  payloadSchema: z.object({ userId: z.guid() }),
  run: ({ objectStorage }, { userId }) => recordDeletion(objectStorage, userId),
});
