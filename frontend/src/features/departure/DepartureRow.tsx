import type { TimedTrail } from '@vadrouille/domain/departure/walk-weather';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { DAY_HIKE_MAX_DURATION_MIN } from '@vadrouille/domain/trails/round-trip';
import type { Trail } from '@vadrouille/domain/trails/trail';
import { listDates } from '@vadrouille/domain/weather/paris-days';
import { WEATHER_DAY_COUNT } from '@vadrouille/domain/weather/weather';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { ListRow } from '@/components/ui/ListRow';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useOutings } from '@/features/conditions/useOutings';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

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
  const formatDate = useDateFormatter();
  const isOnline = !useIsOfflineMode();
  const today = useParisDate();
  return (
    <Sheet visible isFullHeight title={t('title')} onClose={onClose}>
      <View style={styles.days}>
        <HorizontalRow label={t('days')}>
          {listDates(today, WEATHER_DAY_COUNT).map((option) => (
            <Chip
              key={option}
              role="radio"
              label={
                option === today
                  ? t('weather:today')
                  : capitalizeText(formatDate(option, 'shortDay'))
              }
              selected={option === date}
              onPress={() => onSelectDate(option)}
            />
          ))}
        </HorizontalRow>
      </View>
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

const styles = StyleSheet.create({ days: { marginHorizontal: -spacing.lg } });
