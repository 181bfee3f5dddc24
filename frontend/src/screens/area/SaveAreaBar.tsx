import type { AreaGuide } from '@vadrouille/domain/areas/area-guide';
import { containsBoundingBox } from '@vadrouille/domain/geo/contains-bounding-box';
import type { BoundingBox } from '@vadrouille/domain/geo/coordinates';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DownloadStatus } from '@/features/offline-maps/DownloadStatus';
import { roundBoundingBox } from '@/features/offline-maps/regionNavigation';
import { useRegionDownloads, useRegions } from '@/services/regions/regionsStore';
import { contentColumn, spacing } from '@/theme/metrics';

import { SaveAreaSheet } from './SaveAreaSheet';

interface SaveAreaBarProps {
  guide: AreaGuide;
  name: string;
  bbox: BoundingBox;
}

export function SaveAreaBar({ guide, name, bbox }: SaveAreaBarProps): ReactElement {
  const { t } = useTranslation(['area', 'offlineMaps']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFocused = useIsFocused();
  const areaBbox = roundBoundingBox(bbox);
  const containsArea = (region: { bbox: BoundingBox }): boolean =>
    containsBoundingBox(region.bbox, areaBbox);
  const isSaved = useRegions().some(containsArea);
  const download = useRegionDownloads().find(containsArea);

  function renderContent(): ReactElement {
    if (download) return <DownloadStatus download={download} />;
    if (isSaved) {
      const action = {
        label: t('offlineMaps:manage'),
        onPress: (): void => router.push('/offline-maps'),
      };
      return (
        <Banner tone="success" icon="offline-pin" message={t('offline.saved')} action={action} />
      );
    }
    return (
      <Button
        icon="download-for-offline"
        label={t('offline.action')}
        onPress={() => setIsSheetOpen(true)}
      />
    );
  }

  return (
    <ActionBar>
      <View style={styles.content}>{renderContent()}</View>
      {isSheetOpen && isFocused && (
        <SaveAreaSheet
          guide={guide}
          wholeArea={{ name, bbox: areaBbox }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg },
});
