import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useRegions } from '@/services/regions/regionsStore';

export function OfflineMapsRow(): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const regionCount = useRegions().length;
  return (
    <ListGroup>
      <ListRow
        icon="download-for-offline"
        label={t('title')}
        value={regionCount > 0 ? String(regionCount) : undefined}
        onPress={() => router.push('/offline-maps')}
      />
    </ListGroup>
  );
}
