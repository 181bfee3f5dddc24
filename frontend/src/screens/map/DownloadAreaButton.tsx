import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CREDIT_HEIGHT } from '@/components/map/MapCredit';
import { Chip } from '@/components/ui/Chip';
import { openNewRegion } from '@/features/offline-maps/regionNavigation';
import { spacing } from '@/theme/metrics';

export function DownloadAreaButton({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation('offlineMaps');
  return (
    <Chip
      icon="download"
      label={t('downloadArea')}
      onPress={openNewRegion}
      style={[styles.button, { bottom: bottomInset + CREDIT_HEIGHT + spacing.xs }]}
    />
  );
}

const styles = StyleSheet.create({ button: { position: 'absolute', left: spacing.md, zIndex: 1 } });
