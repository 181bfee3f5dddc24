import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CREDIT_AREA } from '@/components/map/MapCredit';
import { Chip } from '@/components/ui/Chip';
import { openNewRegion } from '@/features/offline-maps/regionNavigation';
import { spacing } from '@/theme/metrics';

/** Shares the row of the map's credit, or sits above it when the window is too narrow for both. */
export function DownloadAreaButton({ bottomInset }: { bottomInset: number }): ReactElement {
  const { t } = useTranslation('offlineMaps');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [buttonWidth, setButtonWidth] = useState(0);
  const overlapsCredit = spacing.md + buttonWidth + CREDIT_AREA.width * fontScale > windowWidth;
  const bottom = bottomInset + (overlapsCredit ? CREDIT_AREA.height * fontScale : spacing.xs);
  return (
    <View
      style={[styles.container, { bottom }]}
      onLayout={({ nativeEvent }) => setButtonWidth(nativeEvent.layout.width)}
    >
      <Chip icon="download" label={t('downloadArea')} onPress={openNewRegion} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.md, zIndex: 1 },
});
