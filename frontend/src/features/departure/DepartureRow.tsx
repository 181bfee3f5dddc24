import type { TimedTrail } from '@vadrouille/domain/departure/walk-weather';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { DAY_HIKE_MAX_DURATION_MIN } from '@vadrouille/domain/trails/round-trip';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useOutings } from '@/features/conditions/useOutings';
import { DayChips } from '@/features/weather/DayChips';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';

import { DepartureDetails } from './DepartureDetails';
import { useAdviceText } from './useAdviceText';
import { type DeparturePlan, type DeparturePlanQuery, useDeparturePlan } from './useDeparturePlan';

interface DayHikeProps {
  place: PlaceSummary;
  trail: Trail & TimedTrail;
  date: string;
  onSelectDate: (date: string) => void;
}

function DepartureSheet({
  date,
  onSelectDate,
  query: { plan, isFetching, refetch },
  onClose,
}: Pick<DayHikeProps, 'date' | 'onSelectDate'> & {
  query: DeparturePlanQuery;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation(['departure', 'weather', 'hours']);
  const isOnline = !useIsOfflineMode();
  return (
    <Sheet visible isFullHeight title={t('title')} onClose={onClose}>
      <DayChips date={date} onSelectDate={onSelectDate} />
      {plan && <DepartureDetails key={date} plan={plan} />}
      {!plan && isFetching && (
        <SkeletonGroup aria-label={t('weather:loading')}>
          <Skeleton height={420} />
        </SkeletonGroup>
      )}
      {!plan && !isFetching && (
        <RetryBanner
          message={t(isOnline ? 'weather:loadFailed' : 'hours:unavailableOffline')}
          onRetry={refetch}
        />
      )}
    </Sheet>
  );
}

function AdviceRow({
  plan,
  ...rowProps
}: {
  plan: DeparturePlan;
  label: string;
  onPress: () => void;
}): ReactElement {
  return <ListRow {...rowProps} icon="schedule" description={useAdviceText(plan)} />;
}

/** `weatherCache` must be hydrated. */
export function DepartureRow({ place, trail, date, onSelectDate }: DayHikeProps): ReactElement {
  const { t } = useTranslation('departure');
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const [isOpen, setIsOpen] = useState(false);
  const query = useDeparturePlan(place.id, trail, useOutings(place, date, 'page'));
  const { plan } = query;
  const onPress = (): void => setIsOpen(true);
  const label =
    date === today
      ? t('rowTitle.today')
      : t('rowTitle.other', { day: formatDate(date, 'longWeekday') });
  return (
    <>
      {plan ? (
        <AdviceRow plan={plan} label={label} onPress={onPress} />
      ) : (
        <ListRow icon="schedule" label={t('title')} onPress={onPress} />
      )}
      {isOpen && (
        <DepartureSheet {...{ date, onSelectDate, query }} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** True when the duration fits in one day. That of a partial line is too short to advise on. */
export function isDayHike(trail: Trail): trail is Trail & TimedTrail {
  if (trail.isDistanceMinimum && !trail.isDurationPublished) return false;
  return trail.durationMin !== null && trail.durationMin <= DAY_HIKE_MAX_DURATION_MIN;
}
