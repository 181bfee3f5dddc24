import { showToast } from '@/services/toasts';
import { useIsMounted } from '@/services/useIsMounted';

import { enqueueUpload } from './enqueueUpload';

/**
 * Returns `enqueueUpload` for a form that may be closed while it sends: a later rejection stays
 * in the queue, with its text. It also tells the user why an upload is queued.
 */
export function useEnqueueUpload(): typeof enqueueUpload {
  const isFormOpen = useIsMounted();
  return async (kind, payload) => {
    const outcome = await enqueueUpload(kind, payload, { isFormOpen });
    // `UploadScheduler` reports the end of a session.
    if (outcome.status === 'queued' && outcome.cause !== 'session') {
      const { cause } = outcome;
      showToast({ message: (t) => t(`queued.${cause}`, { ns: 'uploads' }) });
    }
    return outcome;
  };
}
