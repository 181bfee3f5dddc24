import type { WalkSummary } from '@vadrouille/domain/walks/walk';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { useWalkOriginText } from '@/features/walks/useWalkOriginText';
import { useWalkQuery } from '@/features/walks/useWalkQuery';
import { WALKS_HREF } from '@/services/walks/walkNavigation';
import { useWalkSummary } from '@/services/walks/walksStore';
import { radii } from '@/theme/metrics';

import { EditWalkButton } from './EditWalkButton';
import { WalkActions } from './WalkActions';
import { WalkSections } from './WalkSections';

function WalkPage({ summary }: { summary: WalkSummary }): ReactElement {
  const { t } = useTranslation('walks');
  const { data: walk, isError, refetch } = useWalkQuery(summary.id);
  return (
    <Screen
      scrollable
      title={summary.name}
      footer={walk && <WalkActions walk={summary} />}
      header={
        <ScreenHeader
          hasBackButton
          title={summary.name}
          subtitle={useWalkOriginText(summary)}
          parentHref={WALKS_HREF}
          trailing={<EditWalkButton walk={summary} />}
        />
      }
    >
      {walk && <WalkSections walk={{ ...walk, ...summary }} />}
      {!walk && !isError && <Skeleton height={450} radius={radii.lg} />}
      {isError && <RetryBanner message={t('unreadable')} onRetry={() => void refetch()} />}
    </Screen>
  );
}

export function WalkScreen(): ReactElement {
  const { t } = useTranslation('walks');
  const summary = useWalkSummary(useLocalSearchParams<{ id: string }>().id);
  if (summary) return <WalkPage summary={summary} />;
  return (
    <Screen
      scrollable
      title={t('title')}
      edges={['top', 'bottom']}
      header={<ScreenHeader hasBackButton title={t('title')} parentHref={WALKS_HREF} />}
    >
      <EmptyState
        icon="hiking"
        title={t('missing.title')}
        message={t('missing.message')}
        action={{ label: t('title'), onPress: () => router.dismissTo(WALKS_HREF) }}
      />
    </Screen>
  );
}
