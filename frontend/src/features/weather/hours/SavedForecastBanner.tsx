import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useDateFormatter } from '@/i18n/useDateFormatter';

/** Gives the age of a reply from an offline region. Renders nothing for one from the server. */
export function SavedForecastBanner({ savedAt }: { savedAt?: string }): ReactElement | null {
  const { t } = useTranslation('weather');
  const formatDate = useDateFormatter();
  if (!savedAt) return null;
  return (
    <Banner
      icon="history"
      message={t('lastUpdated', { time: formatDate(savedAt, 'deviceDateTime') })}
    />
  );
}
