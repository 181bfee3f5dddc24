import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { KeepAwake } from '@/services/KeepAwake';
import { useDownloadProgress } from '@/services/regions/downloadProgress';
import {
  cancelDownload,
  MISSING_FILES_CODE,
  retryDownload,
} from '@/services/regions/regionActions';
import type { RegionDownload } from '@/services/regions/regionsStore';
import { spacing } from '@/theme/metrics';

import { useRegionText } from './useRegionText';

export function DownloadStatus({ download }: { download: RegionDownload }): ReactElement {
  const { t } = useTranslation(['offlineMaps', 'common']);
  const { formatPercent } = useFormatters();
  const { describeRegionError } = useRegionText();
  const { name, directory, errorCode } = download;
  const { phase, percentage } = useDownloadProgress(directory);
  const isMissing = errorCode === MISSING_FILES_CODE;

  const cancelButton = (
    <Button
      variant="text"
      label={t(isMissing ? 'common:actions.delete' : 'common:actions.cancel')}
      aria-label={t(isMissing ? 'delete.label' : 'download.cancel', { name })}
      onPress={() => void cancelDownload(download)}
    />
  );
  if (errorCode !== null) {
    return (
      <View style={styles.failure}>
        {!isMissing && <Banner tone="danger" message={describeRegionError(errorCode)} />}
        <View style={styles.row}>
          {cancelButton}
          <Button
            variant="text"
            icon={isMissing ? 'cloud-download' : 'refresh'}
            label={t(isMissing ? 'download.restore' : 'common:actions.retry')}
            onPress={() => retryDownload(download)}
          />
        </View>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      {/* A phone suspends the download when its screen locks. */}
      {phase !== 'paused' && phase !== 'queued' && <KeepAwake />}
      <View style={styles.progress}>
        <Text variant="caption" color="textSecondary">
          {t(`download.${phase}`, { percentage: formatPercent(percentage) })}
        </Text>
        <ProgressBar label={t('download.label', { name })} value={percentage} max={100} />
      </View>
      {cancelButton}
    </View>
  );
}

const styles = StyleSheet.create({
  failure: { gap: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs, paddingVertical: spacing.xs },
});
