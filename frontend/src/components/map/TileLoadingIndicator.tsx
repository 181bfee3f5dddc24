import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { CREDIT_HEIGHT } from './MapCredit';

/** Tiles that load within this time show no indicator, which would flicker at each pan. */
const DISPLAY_DELAY_MS = 500;

export function TileLoadingIndicator({
  bottomInset,
}: {
  bottomInset: number;
}): ReactElement | null {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DISPLAY_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      aria-label={t('loadingTiles')}
      color={colors.primary}
      style={[styles.indicator, { bottom: bottomInset + CREDIT_HEIGHT + spacing.sm }]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  indicator: {
    position: 'absolute',
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
