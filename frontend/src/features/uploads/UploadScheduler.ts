import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { useSessionUser } from '@/services/session/session';

import { resetAttempts, useAttemptsStore } from './attemptsStore';
import { sendUpload } from './sendUpload';
import { type Upload, useUploads } from './uploadsStore';

/** Sends the signed-in user's uploads one at a time. One that is backing off blocks no other. */
export function UploadScheduler(): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const { crashReporter } = useServices();
  const userId = useSessionUser()?.id;
  const uploads = useUploads();
  const attempts = useAttemptsStore();

  useEffect(() => {
    resetAttempts();
    const unsubscribeFromOnlineState = onlineManager.subscribe((isOnline) => {
      if (isOnline) resetAttempts();
    });
    const appStateSubscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') resetAttempts();
    });
    return (): void => {
      unsubscribeFromOnlineState();
      appStateSubscription.remove();
    };
  }, [userId]);

  useEffect(() => {
    if (attempts.activeUploadId !== null) return;
    const getAttemptTime = ({ id }: Upload): number => attempts.backoffs[id]?.nextAttemptAt ?? 0;
    const [nextUpload] = uploads
      .filter((upload) => upload.refusal === null && getAttemptTime(upload) < Infinity)
      .sort((first, second) => getAttemptTime(first) - getAttemptTime(second));
    if (!nextUpload) return;

    const startAttempt = (): void =>
      void sendUpload(nextUpload, { api, queryClient, crashReporter });
    const delayMs = getAttemptTime(nextUpload) - Date.now();
    if (delayMs <= 0) return startAttempt();
    const timer = setTimeout(startAttempt, delayMs);
    return (): void => clearTimeout(timer);
  }, [uploads, attempts, api, queryClient, crashReporter]);

  return null;
}
