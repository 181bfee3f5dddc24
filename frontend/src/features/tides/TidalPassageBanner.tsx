import type { Route } from '@vadrouille/domain/routing/route';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useParisDate } from '@/features/weather/useParisDate';
import { useNowMs } from '@/services/useNowMs';

import { useTideText } from './useTideText';

/** The warning of a route that the sea covers, with the low waters of its day of travel. */
export function TidalPassageBanner({ route }: { route: Route }): ReactElement {
  const { t } = useTranslation(['tides', 'directions']);
  const { describeStation, formatTideTime } = useTideText();
  const today = useParisDate();
  const nowMs = useNowMs();
  const { station, lowWaters = [] } = route.tidalPassage ?? {};
  const upcoming = lowWaters.filter((time) => Date.parse(time) >= nowMs);
  const [first, second] = upcoming;
  if (!station || !first) {
    return <Banner tone="danger" icon="waves" message={t('directions:warnings.tidal')} />;
  }
  const firstDate = getParisDate(new Date(first));
  const times = [formatTideTime(first, today)];
  if (second && getParisDate(new Date(second)) === firstDate)
    times.push(formatTideTime(second, firstDate));
  return (
    <Banner
      tone="danger"
      icon="waves"
      title={t('nextLowWater', { time: times.join(t('then')) })}
      message={[t('directions:warnings.tidal'), t('noGuarantee'), describeStation(station)].join(
        ' ',
      )}
    />
  );
}
