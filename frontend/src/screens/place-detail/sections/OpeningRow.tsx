import { getDayOpening, getOpeningState } from '@vadrouille/domain/places/opening-periods';
import type { Place } from '@vadrouille/domain/places/place';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/i18n/useLocale';
import { useNowMs } from '@/services/useNowMs';

import { formatMinuteOfDay, formatOpeningHours } from './formatOpeningHours';

interface OpeningRowProps {
  place: Place;
  openingHours: string;
}

/** States whether the place is open now, and opens all its hours. */
export function OpeningRow({ place, openingHours }: OpeningRowProps): ReactElement {
  const { t } = useTranslation('practicalInfo');
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const now = new Date(useNowMs());
  const state = getOpeningState(place, now);
  const hoursText = formatOpeningHours(openingHours, locale, t);
  if (state.status === 'unknown') {
    return <ListRow icon="schedule" label={t('hours.title')} description={hoursText} />;
  }

  const today = getDayOpening(place, getParisDate(now));
  const todayText = (today.status === 'open' && state.status !== 'open_all_day' ? today.times : [])
    .map((range) => range.map((minute) => formatMinuteOfDay(minute, locale)).join('–'))
    .join(', ');
  const time = 'minute' in state ? formatMinuteOfDay(state.minute, locale) : '';
  return (
    <>
      <ListRow
        icon="schedule"
        label={t(`opening.${state.status}`, { time })}
        description={todayText ? t('opening.today', { times: todayText }) : undefined}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        visible={isSheetVisible}
        title={t('hours.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text>{hoursText}</Text>
        <Text variant="caption" color="textSecondary">
          {t('notice')}
        </Text>
      </Sheet>
    </>
  );
}
