import { computePaceRatio, PACE_MIN_WALK_COUNT } from '@vadrouille/domain/recording/own-pace';
import {
  listYearTotals,
  type RecordedWalk,
  type YearTotals,
} from '@vadrouille/domain/recording/yearly-totals';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Heading } from '@/components/ui/Heading';
import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { useDonePlaces } from '@/features/recording/useDonePlaces';
import { WalkFigures } from '@/features/recording/WalkFigures';
import { getWalkSummaryHref } from '@/features/recording/walkSummaryNavigation';
import { useFormatters } from '@/i18n/useFormatters';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { useWalks } from '@/services/walks/walksStore';
import { spacing } from '@/theme/metrics';

function WalkRow({ walk }: { walk: RecordedWalk }): ReactElement {
  const { formatDate, formatDuration, formatTrackDistance } = useFormatters();
  const { outing, trail } = walk;
  // Completes a walk that ended without a network.
  useDonePlaces(walk, { isEnabled: !outing.hasPlacesChecked });
  const details = [
    formatDate(outing.startedAt),
    formatTrackDistance(trail?.distanceKm ?? 0),
    formatDuration(outing.movingTimeS / 60),
  ];
  return (
    <ListRow
      icon="hiking"
      label={walk.name}
      description={details.join(' · ')}
      onPress={() => router.push(getWalkSummaryHref(walk.id))}
    />
  );
}

function YearSection({
  totals,
  isLatest,
}: {
  totals: YearTotals;
  isLatest: boolean;
}): ReactElement {
  const { t } = useTranslation('recording');
  const [isExpanded, setIsExpanded] = useState(isLatest);
  const { year, walks, ...figures } = totals;
  const walkCountText = t('history.walkCount', { count: walks.length });
  return (
    <View style={styles.year}>
      <Card style={styles.year}>
        <View style={styles.heading}>
          <Heading level={2} variant="title" style={styles.title}>
            {year}
          </Heading>
          <Text color="textSecondary">{walkCountText}</Text>
          <IconButton
            icon={isExpanded ? 'expand-less' : 'expand-more'}
            label={`${year}, ${walkCountText}`}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
        <WalkFigures {...figures} isCompact />
      </Card>
      {isExpanded && (
        <ListGroup>
          {walks.map((walk) => (
            <WalkRow key={walk.id} walk={walk} />
          ))}
        </ListGroup>
      )}
    </View>
  );
}

export function WalkHistoryScreen(): ReactElement {
  const { t } = useTranslation('recording');
  const { formatDuration } = useFormatters();
  const walks = useWalks();
  const years = listYearTotals(walks);
  const paceRatio = computePaceRatio(walks);
  const title = t('history.title');
  return (
    <Screen
      scrollable
      title={title}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton title={title} parentHref={WALKS_HREF} />}
    >
      {years.length === 0 ? (
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{ label: t('title'), onPress: () => router.push('/record') }}
        />
      ) : (
        <Text color="textSecondary">
          {paceRatio === null
            ? t('history.paceHint', { count: PACE_MIN_WALK_COUNT })
            : t('history.pace', { duration: formatDuration(60 * paceRatio) })}
        </Text>
      )}
      {years.map((totals, index) => (
        <YearSection key={totals.year} totals={totals} isLatest={index === 0} />
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  year: { gap: spacing.md },
  heading: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
