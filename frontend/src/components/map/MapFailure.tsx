import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/metrics';

interface MapFailureProps {
  cause: 'missingKey' | 'download' | 'webGl';
  onRetry?: () => void;
}

/** Shown instead of a map that cannot be drawn. It fits a map inside a page. */
export function MapFailure({ cause, onRetry }: MapFailureProps): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  return (
    <View style={styles.container}>
      <Icon name="map" size={28} color="primary" />
      <Text variant="caption" align="center">
        {t(`failure.${cause}`)}
      </Text>
      {onRetry && <Button variant="text" label={t('common:actions.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
  },
});
