import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { openAppSettings } from '@/services/openAppSettings';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { useUserLocation } from './useUserLocation';

interface LocationBannerProps {
  onChooseTown: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains why the position is missing and what to do. Renders nothing in any other state. */
export function LocationBanner({ onChooseTown, style }: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation(['location', 'common']);
  const styles = useStyles();
  const { status, requestLocation } = useUserLocation();
  if (status !== 'denied' && status !== 'unavailable') return null;

  return (
    <View style={[styles.banner, style]}>
      <View style={styles.messageRow}>
        <Icon name="location-off" color="info" size={20} />
        <Text variant="caption" style={styles.message}>
          {t(status)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button variant="text" label={t('chooseTown')} onPress={onChooseTown} />
        {status === 'denied' ? (
          <Button
            variant="text"
            label={t('common:actions.openSettings')}
            onPress={() => void openAppSettings()}
          />
        ) : (
          <Button
            variant="text"
            label={t('common:actions.retry')}
            onPress={() => void requestLocation()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { borderRadius: radii.lg, backgroundColor: colors.infoContainer },
  messageRow: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, paddingBottom: 0 },
  message: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.xs,
  },
}));
