import { isNotFoundError } from '@/services/api/ApiError';
import { showToast } from '@/services/toasts';

import { isUploadRejection } from './uploadRejection';
import type { SendContext } from './uploadKind';
import { getUploadKind } from './uploadKinds';
import type { Upload } from './uploadsStore';

/** Undoes any attempt of `upload` that reached the server. Rejects on a transient failure. */
export async function sendRetraction(upload: Upload, context: SendContext): Promise<void> {
  const { payload } = upload;
  const kind = getUploadKind(upload.kind);
  const deletion = kind.getDeletion?.(payload);
  try {
    if (deletion) await context.api.sendRequest(deletion.endpoint, { params: { id: deletion.id } });
    else await kind.revertPayload?.(payload, context);
  } catch (error) {
    if (!isUploadRejection(error)) throw error;
    if (isNotFoundError(error)) return;
    showToast({
      tone: 'error',
      message: (t) =>
        t('discard.failed', { ns: 'uploads', subject: kind.describePayload(payload, t).subject }),
    });
  }
}
