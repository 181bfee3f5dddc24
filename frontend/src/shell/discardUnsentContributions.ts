import { discardDraft } from '@/features/submissions/draftsStore';
import { deleteUpload, uploadsStore } from '@/features/uploads/uploadsStore';
import type { SessionEnd } from '@/services/session/session';

/** Removes the uploads, draft and photo files of a deleted account from the device. */
export function discardUnsentContributions({ userId, cause }: SessionEnd): void {
  if (cause !== 'accountDeleted') return;
  uploadsStore
    .getState()
    .filter((upload) => upload.userId === userId)
    .forEach(deleteUpload);
  discardDraft(userId);
}
