import { router, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/services/api/useApi';
import { deleteOrphanedFiles, markMissingRegions } from '@/services/regions/regionActions';
import { type RegionDownload, useRegionDownloads } from '@/services/regions/regionsStore';
import { runDownload } from '@/services/regions/runDownload';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/services/toasts';

/** Runs the queued downloads one at a time, whichever screen is open. */
export function RegionDownloadScheduler(): null {
  const { t } = useTranslation('offlineMaps');
  const api = useApi();
  const { reportError } = useServices().crashReporter;
  const isListVisible = usePathname() === '/offline-maps';
  const directory = useRegionDownloads().find(({ errorCode }) => errorCode === null)?.directory;

  const announceResult = useEffectEvent(({ name, errorCode }: RegionDownload): void => {
    if (errorCode === null) return showToast({ message: t('toast.saved', { name }) });
    if (isListVisible) return;
    showToast({
      tone: 'error',
      message: t('toast.failed', { name }),
      action: { label: t('toast.details'), onPress: () => router.navigate('/offline-maps') },
    });
  });

  useEffect(() => {
    markMissingRegions().then(deleteOrphanedFiles).catch(reportError);
  }, [reportError]);

  useEffect(() => {
    if (directory === undefined) return;
    const controller = new AbortController();
    void runDownload(directory, {
      api,
      signal: controller.signal,
      reportError,
      onSettled: (download) => announceResult(download),
    });
    return (): void => controller.abort();
  }, [directory, api, reportError]);

  return null;
}
