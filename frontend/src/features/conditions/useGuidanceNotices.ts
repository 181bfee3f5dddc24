import { BULLETIN_LEVELS } from '@vadrouille/domain/bulletins/bulletin';
import { getTopRating, selectDayBulletins } from '@vadrouille/domain/bulletins/day-bulletins';
import type { NavigationPlan } from '@vadrouille/domain/navigation/navigation-plan';
import { listLowWaters } from '@vadrouille/domain/tides/tide';
import { useTranslation } from 'react-i18next';

import { useBulletinText } from '@/features/bulletins/useBulletinText';
import { useTidesQuery } from '@/features/tides/useTidesQuery';
import { useTideText } from '@/features/tides/useTideText';
import { useParisDate } from '@/features/weather/useParisDate';
import { useNowMs } from '@/services/useNowMs';
import type { IconName } from '@/theme/icons';

import { useConditionsQuery } from './useConditionsQuery';

interface GuidanceNotice {
  icon: IconName;
  text: string;
}

/** Lists the next low water of a tidal passage, and the bulletins of the hike or the destination. */
export function useGuidanceNotices(plan: NavigationPlan): GuidanceNotice[] {
  const { t } = useTranslation('bulletins');
  const { describeBulletin, describeEnd } = useBulletinText();
  const { describePassage } = useTideText();
  const today = useParisDate();
  const nowMs = useNowMs();
  const { placeId } = plan.destination;
  const conditions = useConditionsQuery(placeId).data;
  const tides = useTidesQuery(placeId, today, { isEnabled: conditions?.hasTides === true }).data;
  const notices: GuidanceNotice[] = [];

  const placePassage = tides?.hasTidalPassage
    ? { station: tides.station, lowWaters: listLowWaters(tides.extremes) }
    : undefined;
  const passage = (plan.kind === 'route' && plan.route.tidalPassage) || placePassage;
  if (passage) {
    const nextLowWaters = passage.lowWaters.filter((time) => Date.parse(time) >= nowMs).slice(0, 1);
    notices.push({ icon: 'waves', text: describePassage(nextLowWaters, today, passage.station) });
  }

  if (!conditions) return notices;
  const { bulletins, unavailable } = selectDayBulletins(conditions, today, nowMs);
  // One pill of each kind leaves the map visible.
  const topBulletins = bulletins.filter(
    (bulletin) =>
      bulletin === bulletins.find(({ kind }) => kind === bulletin.kind) &&
      getTopRating(bulletin).level >=
        BULLETIN_LEVELS[bulletin.kind === 'fire' ? 'orange' : 'yellow'],
  );
  for (const bulletin of topBulletins) {
    notices.push({
      icon: 'warning',
      text: `${describeBulletin(bulletin)}, ${describeEnd(bulletin, today)}`,
    });
  }
  if (plan.kind === 'trail' && unavailable.some(({ kind }) => kind === 'avalanche')) {
    notices.push({ icon: 'help-outline', text: t('missing.avalanche') });
  }
  return notices;
}
