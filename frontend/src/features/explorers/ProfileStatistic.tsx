import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { radii } from '@/theme/metrics';

interface ProfileStatisticProps {
  count: number;
  label: string;
  onPress: () => void;
}

export function ProfileStatistic({ count, label, onPress }: ProfileStatisticProps): ReactElement {
  const formattedCount = useFormatters().formatNumber(count);
  return (
    <PressableScale
      aria-label={`${formattedCount} ${label}`}
      onPress={onPress}
      style={styles.statistic}
    >
      <Text variant="statistic" color="accentText">
        {formattedCount}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {label}
      </Text>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  statistic: { flex: 1, alignItems: 'center', borderRadius: radii.md },
});
