import { fitBoundingBox } from '@vadrouille/domain/map/camera';
import { formatPointQuery } from '@vadrouille/domain/geo/geo-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { DownloadStatus } from '@/features/offline-maps/DownloadStatus';
import { useRegionText } from '@/features/offline-maps/useRegionText';
import { useFormatters } from '@/i18n/useFormatters';
import { MISSING_FILES_CODE } from '@/services/regions/regionActions';
import type { OfflineRegion, RegionDownload } from '@/services/regions/regionsStore';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { RegionButtons } from './RegionButtons';
import { OUTLINE_SIZE, RegionOutline } from './RegionOutline';

interface RegionCardProps {
  region: OfflineRegion;
  /** Its update, if one is in progress or has failed. */
  download?: RegionDownload;
}

export function RegionCard({ region, download }: RegionCardProps): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const { formatDate } = useFormatters();
  const { formatSize } = useRegionText();

  function showOnMap(): void {
    const { center, zoom } = fitBoundingBox(region.bbox, windowSize);
    router.dismissTo({ pathname: '/map', params: { center: formatPointQuery(center), zoom } });
  }

  return (
    <Card role="group" aria-label={region.name} padded={false} style={styles.card}>
      <PressableScale accessibilityHint={t('showOnMap')} style={styles.row} onPress={showOnMap}>
        <RegionOutline region={region} />
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {region.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('contents', {
              size: formatSize(region.sizeBytes),
              count: region.manifest.placeCount,
            })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('savedOn', { date: formatDate(region.downloadedAt) })}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </PressableScale>
      {download ? <DownloadStatus download={download} /> : <RegionButtons region={region} />}
    </Card>
  );
}

/** A region whose first download has not finished. */
export function PendingRegionCard({ download }: { download: RegionDownload }): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const styles = useStyles();
  const { formatSize } = useRegionText();
  const stoppedKey =
    download.errorCode === MISSING_FILES_CODE ? 'download.missing' : 'download.failed';
  return (
    <Card role="group" aria-label={download.name} padded={false} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.iconTile}>
          <Icon name="cloud-download" size={32} color="primary" />
        </View>
        <View style={styles.texts}>
          <Text variant="subtitle" numberOfLines={2}>
            {download.name}
          </Text>
          {download.archive && (
            <Text variant="caption" color="textSecondary">
              {formatSize(download.archive.sizeBytes)}
            </Text>
          )}
          <Text variant="caption" color="textSecondary">
            {t(download.errorCode === null ? 'download.keepOpen' : stoppedKey)}
          </Text>
        </View>
      </View>
      <DownloadStatus download={download} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm, padding: spacing.md, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  iconTile: {
    width: OUTLINE_SIZE,
    height: OUTLINE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    backgroundColor: colors.primaryContainer,
  },
}));
