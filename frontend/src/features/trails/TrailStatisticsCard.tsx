import type { Trail } from '@vadrouille/domain/trails/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import { OwnPaceLine } from './OwnPaceLine';
import { SurfaceBar } from './SurfaceBar';
import { useReturnNote, useTrailNotes } from './useTrailNotes';
import { useTrailBadges, useTrailStatistics } from './useTrailStatistics';

/** Window width in points, at 100% text size, from which the grid has four columns. */
const WIDE_GRID_MIN_WIDTH = 375;
/** The second column contains the duration, which is the longest value. */
const WIDE_COLUMN_WIDTHS = ['23%', '31%', '23%', '22.9%'] as const;

export function TrailStatisticsCard({ trail }: { trail: Trail }): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const statistics = useTrailStatistics(trail);
  const isWide = width / fontScale >= WIDE_GRID_MIN_WIDTH;
  const badges = useTrailBadges(trail);
  const returnNote = useReturnNote(trail);
  const notes = useTrailNotes(trail);

  return (
    <Card padded={false} testID="trail-statistics">
      <View style={styles.grid}>
        {statistics.map(({ icon, label, accessibilityLabel = label, value }, index) => (
          <View
            key={icon}
            accessible
            role="group"
            aria-label={`${accessibilityLabel}, ${value ?? t('unknown')}`}
            style={[
              styles.cell,
              isWide && { width: WIDE_COLUMN_WIDTHS[index % WIDE_COLUMN_WIDTHS.length] },
            ]}
          >
            <Icon name={icon} size={20} color="primary" />
            <Text variant="label" align="center" color={value ? 'text' : 'textSecondary'}>
              {value ?? t('unknown')}
            </Text>
            <Text variant="micro" align="center" color="textSecondary" style={styles.label}>
              {label}
            </Text>
          </View>
        ))}
      </View>
      {trail.ways && <SurfaceBar ways={trail.ways} />}
      <View style={styles.footer}>
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
        <OwnPaceLine trail={trail} />
        {returnNote !== undefined && (
          <Text variant="label" align="center">
            {returnNote}
          </Text>
        )}
        {notes.length > 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {notes.join(' ')}
          </Text>
        )}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  cell: { width: '50%', alignItems: 'center', gap: spacing.xxs },
  label: { fontWeight: '400' },
  footer: { gap: spacing.sm, padding: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  badges: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.xs },
}));
