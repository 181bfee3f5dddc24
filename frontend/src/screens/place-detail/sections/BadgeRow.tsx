import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

interface BadgeRowProps {
  labels: string[];
  icon: IconName;
  tone: Tone;
}

export function BadgeRow({ labels, icon, tone }: BadgeRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {labels.map((label) => (
        <Badge key={label} label={label} icon={icon} tone={tone} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
