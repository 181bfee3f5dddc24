import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeroIllustration } from '@/components/illustrations/HeroIllustration';
import { Heading } from '@/components/ui/Heading';
import { Text } from '@/components/ui/Text';
import { heroGradients } from '@/theme/gradients';
import { radii, spacing } from '@/theme/metrics';

import { useDayPeriod } from './useDayPeriod';

/** Height in points below the status bar, at 100% text size. */
export const HERO_HEIGHT = 176;
/** Points of the hero that the search field covers. */
export const HERO_OVERLAP = 26;
/** Slanted towards the text, so that the top right of the illustration stays bright. */
const SCRIM_AXIS = { start: { x: 0.62, y: 0 }, end: { x: 0.38, y: 1 } };

export function ExploreHero(): ReactElement {
  const { t } = useTranslation('explore');
  const { top } = useSafeAreaInsets();
  const dayPeriod = useDayPeriod();
  return (
    <View style={[styles.hero, { minHeight: top + HERO_HEIGHT, paddingTop: top + spacing.xl }]}>
      <HeroIllustration timeOfDay={dayPeriod} />
      <LinearGradient
        {...heroGradients[dayPeriod]}
        {...SCRIM_AXIS}
        style={StyleSheet.absoluteFill}
      />
      <Text variant="label" color="onScrim">
        {t(`greeting.${dayPeriod}`)}
      </Text>
      <Heading level={1} variant="display" color="onScrim">
        {t('headline')}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    paddingHorizontal: spacing.lg + spacing.xs,
    paddingBottom: HERO_OVERLAP + spacing.md,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
