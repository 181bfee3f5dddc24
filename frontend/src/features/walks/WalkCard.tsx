import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { TrailSketch } from '@/features/trails/TrailSketch';
import { useTrailSummaryText } from '@/features/trails/trailText';
import { getWalkHref } from '@/services/walks/walkNavigation';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { useWalkOriginText } from './useWalkOriginText';

export function WalkCard({ walk }: { walk: WalkSummary }): ReactElement {
  const { t } = useTranslation('walks');
  const styles = useStyles();
  const { name, trail, waypointCount } = walk;
  const statistics = useTrailSummaryText(trail) ?? t('waypointCount', { count: waypointCount });
  const origin = useWalkOriginText(walk);
  return (
    <PressableScale
      role="link"
      aria-label={[name, statistics, origin].join(', ')}
      style={styles.link}
      onPress={() => router.push(getWalkHref(walk.id))}
    >
      <Card padded={false} style={styles.card}>
        {trail?.outline ? (
          <TrailSketch
            outline={trail.outline}
            profileOutline={trail.profileOutline}
            style={styles.sketch}
          />
        ) : (
          <View style={[styles.sketch, styles.iconTile]}>
            <Icon name="place" size={36} color="primary" />
          </View>
        )}
        <View style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="label" color="accentText">
            {statistics}
          </Text>
          <Text variant="caption" color="textSecondary">
            {origin}
          </Text>
        </View>
      </Card>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: { borderRadius: radii.lg },
  card: { flexDirection: 'row', overflow: 'hidden' },
  sketch: { width: 96, minHeight: 104 },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xxs, padding: spacing.md },
}));
