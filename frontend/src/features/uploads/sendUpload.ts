import type { QueryClient } from '@tanstack/react-query';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { router } from 'expo-router';

import type { ApiClient } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { invalidateAfterWrite } from '@/services/api/invalidation';
import type { CrashReporter } from '@/services/crashReporting/crashReporter';
import { showToast } from '@/services/toasts';

import { recordFailure, useAttemptsStore } from './attemptsStore';
import { createSendContext } from './createSendContext';
import { reportOutcome } from './enqueueUpload';
import { isRefusal } from './refusal';
import { getUploadKind } from './uploadKinds';
import {
  dequeueUpload,
  discardUpload,
  listPhotoIds,
  setRefusal,
  type Upload,
  uploadsStore,
} from './uploadsStore';

interface SendDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  crashReporter: CrashReporter;
}

const uploadedPhotos = new Map<string, UploadedPhoto>();

function evictUploadedPhotos(upload: Upload): void {
  for (const photoId of listPhotoIds(upload)) uploadedPhotos.delete(photoId);
}

function handleRefusal(upload: Upload, error: ApiError): void {
  // The server may have deleted the unattached photos, so the next attempt posts them again.
  evictUploadedPhotos(upload);
  if (reportOutcome(upload.id, error)) dequeueUpload(upload.id);
  if (!uploadsStore.getState().some(({ id }) => id === upload.id)) return;
  setRefusal(upload.id, { code: error.code, fields: error.fields });
  showToast({
    message: (t) => t('refusedNotice', { ns: 'uploads' }),
    action: {
      label: (t) => t('view', { ns: 'uploads' }),
      onPress: () => router.navigate('/uploads'),
    },
  });
}

/** Makes one attempt, unless another is in flight, and records its outcome. Never rejects. */
export async function sendUpload(
  upload: Upload,
  { api, queryClient, crashReporter }: SendDependencies,
): Promise<void> {
  if (useAttemptsStore.getState().activeUploadId !== null) return;
  useAttemptsStore.setState({ activeUploadId: upload.id });
  const kind = getUploadKind(upload.kind);
  try {
    const context = createSendContext(api, upload.userId, uploadedPhotos);
    const result = await kind.sendPayload(upload.payload, context);
    await kind.handleSent?.(result, upload.payload, queryClient);
    await invalidateAfterWrite(queryClient, kind.writeKind);
    evictUploadedPhotos(upload);
    discardUpload(upload);
    reportOutcome(upload.id, { status: 'sent', result });
  } catch (error) {
    if (!(error instanceof ApiError)) crashReporter.reportError(error as Error);
    const retryAfterS = error instanceof ApiError ? error.retryAfterS : undefined;
    if (isRefusal(error)) handleRefusal(upload, error);
    else recordFailure(upload.id, retryAfterS);
    reportOutcome(upload.id, { status: 'queued' });
  } finally {
    useAttemptsStore.setState({ activeUploadId: null });
  }
}
