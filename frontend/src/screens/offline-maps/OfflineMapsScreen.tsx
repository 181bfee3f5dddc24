import { MAX_REGION_COUNT } from '@vadrouille/domain/offline/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { openNewRegion } from '@/features/offline-maps/regionNavigation';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import {
  useRegionDownloads,
  useRegions,
  useTotalRegionBytes,
} from '@/services/regions/regionsStore';

import { PendingRegionCard, RegionCard } from './RegionCard';
import { useFreeBytes } from './useFreeBytes';

export function OfflineMapsScreen(): ReactElement {
  const { t } = useTranslation(['offlineMaps', 'map']);
  const { formatSize, describeRegionError } = useRegionText();
  const regions = useRegions();
  const downloads = useRegionDownloads();
  const freeBytes = useFreeBytes();
  const newDownloads = downloads.filter(({ id }) => !regions.some((region) => region.id === id));
  const slotCount = regions.length + newDownloads.length;
  const isLimitReached = slotCount >= MAX_REGION_COUNT;
  const usedBytes = useTotalRegionBytes();

  return (
    <Screen
      scrollable
      title={t('title')}
      header={<ScreenHeader title={t('title')} hasBackButton parentHref="/profile" />}
      footer={
        <Button
          icon="add"
          label={t('new.title')}
          disabled={isLimitReached}
          onPress={openNewRegion}
        />
      }
    >
      {slotCount === 0 ? (
        <EmptyState
          icon="download-for-offline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      ) : (
        <ListGroup>
          <ListRow
            icon="storage"
            label={t('storage.used', { size: formatSize(usedBytes) })}
            description={
              freeBytes === undefined
                ? undefined
                : t('storage.free', { size: formatSize(freeBytes) })
            }
            value={t('storage.slots', { slotCount, maxCount: MAX_REGION_COUNT })}
          />
        </ListGroup>
      )}
      {isLimitReached && <Banner tone="warning" message={describeRegionError('limit_reached')} />}
      {newDownloads.map((download) => (
        <PendingRegionCard key={download.id} download={download} />
      ))}
      {regions.map((region) => (
        <RegionCard
          key={region.id}
          region={region}
          download={downloads.find(({ id }) => id === region.id)}
        />
      ))}
      {regions.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('map:credit')}
        </Text>
      )}
    </Screen>
  );
}
