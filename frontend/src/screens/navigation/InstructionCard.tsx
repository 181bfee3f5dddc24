import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Heading } from '@/components/ui/Heading';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Guidance } from '@/features/navigation/session/guidance';
import { useInstruction } from '@/features/navigation/useInstruction';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

export function InstructionCard({ guidance }: { guidance: Guidance }): ReactElement {
  const styles = useStyles();
  const { kind, icon, title, detail } = useInstruction(guidance);
  const color = kind === 'alert' ? 'onDanger' : 'onScrim';
  // Screen readers announce only the line that has no running distance.
  const isManeuver = kind === 'maneuver';
  useAnnouncement(isManeuver ? detail : title);

  return (
    <View testID="instruction" style={[styles.card, kind === 'alert' && styles.alert]}>
      <Icon name={icon} size={48} color={color} />
      <View style={styles.texts}>
        <Heading
          level={1}
          variant="statistic"
          color={color}
          aria-live={isManeuver ? 'off' : 'polite'}
          style={isManeuver && styles.distance}
        >
          {title}
        </Heading>
        <Text color={color} numberOfLines={4} aria-live={isManeuver ? 'polite' : 'off'}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.xl,
    backgroundColor: colors.guidanceSurface,
    ...shadows.raised,
  },
  alert: { backgroundColor: colors.danger },
  texts: { flex: 1 },
  distance: { fontSize: 32, lineHeight: 38 },
}));
