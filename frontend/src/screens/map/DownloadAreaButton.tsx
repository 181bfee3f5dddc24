import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { openNewRegion } from '@/features/offline-maps/regionNavigation';
import { spacing } from '@/theme/metrics';

/** Window width in points, at 100% text size, that fits the full label beside the map's credit. */
const FULL_LABEL_MIN_WIDTH = 350;

export function DownloadAreaButton({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const { width, fontScale } = useWindowDimensions();
  return (
    <Chip
      icon="download"
      label={t(width / fontScale >= FULL_LABEL_MIN_WIDTH ? 'downloadArea' : 'new.download')}
      aria-label={t('downloadArea')}
      onPress={openNewRegion}
      style={[styles.button, { bottom: bottomInset + spacing.xs }]}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', left: spacing.md, zIndex: 1 } });
