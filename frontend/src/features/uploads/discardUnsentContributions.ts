import { discardDraft } from '@/features/submissions/draftsStore';

import { deleteUpload, uploadsStore } from './uploadsStore';

/** Removes the uploads, draft and photo files of a deleted account from the device. */
export function discardUnsentContributions(userId: string): void {
  uploadsStore
    .getState()
    .filter((upload) => upload.userId === userId)
    .forEach(deleteUpload);
  discardDraft(userId);
}
