import { Link } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** Points that the credit covers from the bottom of the map, at a font scale of 1. */
export const CREDIT_HEIGHT = 30;

interface MapCreditProps {
  bottomInset: number;
  isLink: boolean;
}

export function MapCredit({ bottomInset, isLink }: MapCreditProps): ReactElement {
  const { t } = useTranslation('map');
  const styles = useStyles();
  const text = (
    <Text variant="micro" color="textSecondary" style={styles.text}>
      {t('credit')}
    </Text>
  );
  return (
    <View style={[styles.container, { bottom: bottomInset + spacing.sm }]}>
      {isLink ? (
        <Link href={COPYRIGHT_URL} target="_blank" rel="noopener noreferrer" asChild>
          <PressableScale role="link" aria-label={t('credit')} style={styles.link}>
            {text}
          </PressableScale>
        </Link>
      ) : (
        text
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', right: spacing.sm },
  link: { minHeight: MIN_TOUCH_TARGET, justifyContent: 'flex-end' },
  text: {
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.sm,
    backgroundColor: colors.surface,
    fontWeight: '400',
  },
}));
