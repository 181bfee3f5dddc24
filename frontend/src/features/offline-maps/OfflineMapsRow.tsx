import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useTotalRegionBytes } from '@/services/regions/regionsStore';

import { useRegionText } from './useRegionText';

export function OfflineMapsRow(): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const { formatSize } = useRegionText();
  const usedBytes = useTotalRegionBytes();
  return (
    <ListRow
      icon="download-for-offline"
      label={t('title')}
      value={usedBytes > 0 ? formatSize(usedBytes) : undefined}
      onPress={() => router.push('/offline-maps')}
    />
  );
}
