import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApi } from '@/services/api/useApi';
import { useIsOnline } from '@/services/connectivity';
import { useIsServerDown } from '@/services/offline/offlineMode';
import { useServices } from '@/services/ServicesContext';
import { type SessionEnd, subscribeToSessionEnd, useSessionUser } from '@/services/session/session';
import { showToast } from '@/services/toasts';

import { resetAttempts, useAttemptsStore } from './attemptsStore';
import { sendUpload } from './sendUpload';
import { getQueueKey, type Upload, uploadsStore } from './uploadsStore';

/** Uploads with one queue key, such as a retraction and a new review, are sent in order. */
function listSendableUploads(uploads: Upload[], userId: string | undefined): Upload[] {
  const candidates = uploads.filter((upload) => upload.userId === userId && !upload.refusal);
  const queueKeys = candidates.map(getQueueKey);
  return candidates.filter((upload, index) => queueKeys.indexOf(getQueueKey(upload)) === index);
}

function handleSessionEnd({ userId, cause }: SessionEnd): void {
  if (cause === 'accountDeleted') return;
  const uploads = listSendableUploads(uploadsStore.getState(), userId);
  if (uploads.every(({ isRetracted }) => isRetracted)) return;
  showToast({
    message: (t) => t('queued.session', { ns: 'uploads' }),
    action: {
      label: (t) => t('signIn', { ns: 'auth' }),
      onPress: () => router.navigate('/sign-in'),
    },
  });
}

/** Sends the signed-in user's uploads one at a time. One that is backing off blocks no other. */
export function UploadScheduler(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();
  const userId = useSessionUser()?.id;
  const uploads = uploadsStore.useStore((state) => state);
  const attempts = useAttemptsStore();
  const isOnline = useIsOnline();
  const isServerDown = useIsServerDown();

  useEffect(() => subscribeToSessionEnd(handleSessionEnd), []);

  useEffect(() => {
    if (isOnline && !isServerDown) resetAttempts();
  }, [userId, isOnline, isServerDown]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') resetAttempts();
    });
    return (): void => subscription.remove();
  }, []);

  useEffect(() => {
    if (attempts.activeUploadId !== null) return;
    const getAttemptTime = ({ id }: Upload): number => attempts.backoffs[id]?.nextAttemptAt ?? 0;
    const [nextUpload] = listSendableUploads(uploads, userId).sort(
      (first, second) => getAttemptTime(first) - getAttemptTime(second),
    );
    if (!nextUpload) return;

    const startAttempt = (): void =>
      void sendUpload(nextUpload, { api, queryClient, crashReporter });
    const delayMs = getAttemptTime(nextUpload) - Date.now();
    if (delayMs <= 0) return startAttempt();
    const timer = setTimeout(startAttempt, delayMs);
    return (): void => clearTimeout(timer);
  }, [uploads, userId, attempts, api, queryClient, crashReporter]);

  return null;
}
