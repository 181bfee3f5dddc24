import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import {
  setSiteSettingsHelpVisible,
  useIsSiteSettingsHelpVisible,
} from '@/services/siteSettingsHelp';

/** Opened by the browser's `openAppSettings`. */
export function SiteSettingsDialog(): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useIsSiteSettingsHelpVisible();
  // Web modals stack in mount order, and this one must cover a sheet that opened it.
  if (!isVisible) return null;
  return (
    <ConfirmDialog
      visible
      title={t('siteSettings.title')}
      message={t('siteSettings.message')}
      confirmLabel={t('siteSettings.action')}
      cancelLabel={t('actions.close')}
      onConfirm={() => window.location.reload()}
      onCancel={() => setSiteSettingsHelpVisible(false)}
    />
  );
}
