import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { openAppSettings } from '@/services/openAppSettings';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { useUserLocation } from './useUserLocation';

/** Points at 100% text size. The actions wrap under the message when they leave it less. */
const MESSAGE_MIN_WIDTHS = { denied: 115, unavailable: 360 };

interface LocationBannerProps {
  onChooseTown: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Explains why the position is missing and what to do. Renders nothing in any other state. */
export function LocationBanner({ onChooseTown, style }: LocationBannerProps): ReactElement | null {
  const { t } = useTranslation(['location', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { status, requestLocation } = useUserLocation();
  const { canAskAgain } = useLocationAccess();
  if (status !== 'denied' && status !== 'unavailable') return null;

  return (
    <View style={[styles.banner, style]}>
      <View style={[styles.messageRow, { flexBasis: MESSAGE_MIN_WIDTHS[status] * fontScale }]}>
        <Icon name="location-off" color="info" size={20} />
        <Text variant="caption" style={styles.message}>
          {t(status === 'denied' ? 'deniedShort' : status)}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button variant="text" color="info" label={t('chooseTown')} onPress={onChooseTown} />
        {status === 'denied' && !canAskAgain ? (
          <Button
            variant="text"
            color="info"
            label={t('settings')}
            aria-label={t('common:actions.openSettings')}
            onPress={() => void openAppSettings()}
          />
        ) : (
          <Button
            variant="text"
            color="info"
            label={t(status === 'denied' ? 'allow' : 'common:actions.retry')}
            onPress={() => void requestLocation()}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.infoContainer,
  },
  messageRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.sm,
  },
  message: { flex: 1 },
  actions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    marginLeft: 'auto',
  },
}));
