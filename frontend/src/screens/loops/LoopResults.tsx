import type { UseQueryResult } from '@tanstack/react-query';
import { MIN_REPORTED_GAP_M } from '@vadrouille/domain/routing/limits';
import type { Loop, LoopList } from '@vadrouille/domain/routing/loop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { OptionList } from '@/components/ui/OptionList';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { WARNING_STYLES } from '@/features/directions/routeWarnings';
import { useRouteErrorText } from '@/features/directions/useRouteErrorText';
import { usePlannedFigures } from '@/features/walks/usePlannedFigures';
import { useFormatters } from '@/i18n/useFormatters';
import { ApiError } from '@/services/api/ApiError';
import { radii } from '@/theme/metrics';

const MAX_NAMED_PLACE_COUNT = 2;

interface LoopResultsProps {
  query: UseQueryResult<LoopList>;
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function LoopResults({ query, selectedIndex, onSelect }: LoopResultsProps): ReactElement {
  const { t } = useTranslation(['walkPlanning', 'directions']);
  const { formatPercent, formatDistance } = useFormatters();
  const formatFigures = usePlannedFigures();
  const describeRouteError = useRouteErrorText();
  const { data, error, refetch } = query;

  function describeLoop({ pathShare, waymarkedShare, places }: Loop): string {
    const names = places.slice(0, MAX_NAMED_PLACE_COUNT).map(({ name }) => name);
    const shares = [
      t('loops.pathShare', { share: formatPercent(100 * pathShare) }),
      waymarkedShare > 0 &&
        t('loops.waymarkedShare', { share: formatPercent(100 * waymarkedShare) }),
    ];
    const passedPlaces = names.length > 0 && t('loops.passes', { names: names.join(', ') });
    return [shares.filter(Boolean).join('\u00A0· '), passedPlaces].filter(Boolean).join('\n');
  }

  if (!data && error instanceof ApiError && error.code === 'no_route') {
    return <Banner icon="wrong-location" message={t('loops.noNetwork')} />;
  }
  if (!data && error) {
    return (
      <RetryBanner message={describeRouteError(error, 'walk')} onRetry={() => void refetch()} />
    );
  }
  if (!data) {
    return (
      <SkeletonGroup>
        <Skeleton height={200} radius={radii.lg} />
      </SkeletonGroup>
    );
  }
  const selectedLoop = data.items[selectedIndex];
  if (!selectedLoop) return <Banner icon="alt-route" message={t('loops.thinNetwork')} />;
  const { warnings, originGapM } = selectedLoop;
  return (
    <>
      {data.isDemo && <Banner tone="warning" message={t('directions:demo')} />}
      <OptionList
        title={t('loops.generated')}
        options={data.items.map((loop, index) => ({
          value: index,
          label: formatFigures({
            distanceKm: loop.distanceM / 1000,
            gainM: loop.gainM,
            durationMin: loop.durationS / 60,
          }),
          description: describeLoop(loop),
        }))}
        value={selectedIndex}
        onSelect={onSelect}
      />
      {warnings.map((name) => (
        <Banner key={name} {...WARNING_STYLES[name]} message={t(`directions:warnings.${name}`)} />
      ))}
      {originGapM >= MIN_REPORTED_GAP_M && (
        <Banner message={t('loops.originGap', { distance: formatDistance(originGapM / 1000) })} />
      )}
    </>
  );
}
