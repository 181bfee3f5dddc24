import { TRAVEL_REGION_IDS } from '@vadrouille/domain/places/travel-regions';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RegionIllustration } from '@/components/illustrations/RegionIllustration';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { selectRegion } from '@/features/filters/filtersStore';
import { photoScrim } from '@/theme/gradients';
import { radii, spacing } from '@/theme/metrics';

export const RegionCards = memo(function RegionCards(): ReactElement {
  const { t } = useTranslation('filters');
  return (
    <HorizontalRow label={t('regionsTitle')}>
      {TRAVEL_REGION_IDS.map((regionId) => (
        <PressableScale
          key={regionId}
          aria-label={t(`regions.${regionId}`)}
          onPress={() => selectRegion(regionId)}
          style={styles.card}
        >
          <RegionIllustration regionId={regionId} />
          <LinearGradient {...photoScrim} style={StyleSheet.absoluteFill} />
          <Text variant="label" color="onScrim">
            {t(`regions.${regionId}`)}
          </Text>
        </PressableScale>
      ))}
    </HorizontalRow>
  );
});

const styles = StyleSheet.create({
  card: {
    minWidth: 104,
    minHeight: 84,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
});
