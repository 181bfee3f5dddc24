import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import type { IconName } from '@/theme/icons';
import { radii, spacing } from '@/theme/metrics';

interface AdBannerProps {
  icon: IconName;
  /** Replaces `icon`. */
  imageUrl?: string | null;
  title: string;
  message: string;
  onPress?: () => void;
}

/** The layout of an ad. It is labelled as one, and does not resemble a place card. */
export function AdBanner({ icon, imageUrl, title, message, onPress }: AdBannerProps): ReactElement {
  const { t } = useTranslation('ads');
  const styles = useStyles();
  const content = (
    <View testID="ad-banner" style={styles.banner}>
      {imageUrl ? (
        <Image source={imageUrl} contentFit="contain" accessibilityLabel="" style={styles.image} />
      ) : (
        <View style={styles.icon}>
          <Icon name={icon} color="onAccent" />
        </View>
      )}
      <View style={styles.body}>
        <Text variant="micro" color="accentText">
          {t('label')}
        </Text>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
      {onPress && <Icon name="chevron-right" color="textSecondary" />}
    </View>
  );
  if (!onPress) return content;
  return (
    <PressableScale aria-label={[t('label'), title, message].join('. ')} onPress={onPress}>
      {content}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.surfaceMuted,
  },
  icon: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.accent },
  image: { width: 56, height: 56, borderRadius: radii.md },
  body: { flex: 1 },
}));
