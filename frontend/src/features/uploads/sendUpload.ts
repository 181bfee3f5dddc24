import type { QueryClient } from '@tanstack/react-query';
import { MAP_ENDPOINTS } from '@vadrouille/domain/api/maps';
import type { UploadedPhoto } from '@vadrouille/domain/photos/photo';
import { router } from 'expo-router';

import { type ApiClient, omitReply } from '@/services/api/apiClient';
import { ApiError } from '@/services/api/ApiError';
import { invalidateAfterWrite } from '@/services/api/invalidation';
import type { CrashReporter } from '@/services/crashReporting/crashReporter';
import { HEALTH_CHECK_TIMEOUT_MS } from '@/services/offline/offlineMode';
import { showToast } from '@/services/toasts';

import {
  areRetriesExhausted,
  recordFailedHealthCheck,
  recordFailure,
  useAttemptsStore,
} from './attemptsStore';
import { createSendContext } from './createSendContext';
import { type QueueCause, reportOutcome } from './enqueueUpload';
import { isUploadRejection } from './uploadRejection';
import { sendRetraction } from './sendRetraction';
import { getUploadKind } from './uploadKinds';
import {
  deleteUpload,
  dequeueUpload,
  listPhotoIds,
  updateUpload,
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

/** False when `upload` was removed, replaced or retracted during its attempt. */
function isStillQueued(upload: Upload): boolean {
  return uploadsStore
    .getState()
    .some(({ id, isRetracted }) => id === upload.id && isRetracted === upload.isRetracted);
}

function getQueueCause(error: unknown): QueueCause {
  if (!(error instanceof ApiError) || error.status === null || error.status < 400)
    return 'connection';
  return error.status === 401 ? 'session' : 'server';
}

function isServerHealthy(api: ApiClient): Promise<boolean> {
  return api
    .sendRequest(omitReply(MAP_ENDPOINTS.checkHealth), { timeoutMs: HEALTH_CHECK_TIMEOUT_MS })
    .then(
      () => true,
      () => false,
    );
}

function handleErrorResponse(upload: Upload, error: ApiError): void {
  // The server may have deleted the unattached photos, so the next attempt posts them again.
  evictUploadedPhotos(upload);
  if (reportOutcome(upload.id, error)) dequeueUpload(upload.id);
  if (!isStillQueued(upload)) return;
  updateUpload(upload.id, { refusal: { code: error.code, fields: error.fields } });
  showToast({
    message: (t) => t('rejectedNotice', { ns: 'uploads' }),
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
    if (areRetriesExhausted(upload.id) && !(await isServerHealthy(api))) {
      return recordFailedHealthCheck(upload.id);
    }
    const context = createSendContext(api, upload.userId, uploadedPhotos);
    let result: unknown;
    if (upload.isRetracted) {
      await sendRetraction(upload, context);
    } else {
      result = await kind.sendPayload(upload.payload, context);
      await kind.handleSent?.(result, upload.payload, queryClient);
    }
    await invalidateAfterWrite(queryClient, kind.writeKind);
    evictUploadedPhotos(upload);
    if (isStillQueued(upload)) deleteUpload(upload);
    reportOutcome(upload.id, { status: 'sent', result });
  } catch (error) {
    if (!(error instanceof ApiError)) crashReporter.reportError(error as Error);
    const retryAfterS = error instanceof ApiError ? error.retryAfterS : undefined;
    if (isUploadRejection(error)) {
      // A conflict or a missing target means that the cached data is stale.
      void invalidateAfterWrite(queryClient, kind.writeKind);
      handleErrorResponse(upload, error);
    } else {
      recordFailure(upload.id, retryAfterS);
      reportOutcome(upload.id, { status: 'queued', cause: getQueueCause(error) });
    }
  } finally {
    useAttemptsStore.setState({ activeUploadId: null });
  }
}
