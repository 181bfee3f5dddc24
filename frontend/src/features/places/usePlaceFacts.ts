import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { getTrailShape } from '@vadrouille/domain/trails/hike-filter';
import { useTranslation } from 'react-i18next';

import { SHAPE_ICONS } from '@/features/trails/trailIcons';
import { useFormatters } from '@/i18n/useFormatters';
import { walksStore } from '@/services/walks/walksStore';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export interface PlaceFact {
  /** The row of a card that shows it. Only `footer` shows the text beside the icon. */
  row: 'badges' | 'figures' | 'footer';
  icon: IconName;
  iconColor: ColorToken;
  text: string;
  /** The same fact for a line of text that has no icons. */
  inlineText: string;
  /** Explains `text` to screen readers, when it is unclear without the icon. */
  description?: string;
}

function createTextFact(row: PlaceFact['row'], icon: IconName, text: string): PlaceFact {
  return { row, icon, iconColor: 'textSecondary', text, inlineText: text };
}

/** Returns the facts of a card, leaving out those that the place does not have. */
export function usePlaceFacts({
  id,
  distanceKm,
  ratingAvg,
  ratingCount,
  trail,
}: PlaceSummary): PlaceFact[] {
  const { t } = useTranslation(['places', 'trails']);
  const { formatDistance, formatNumber } = useFormatters();
  const isDone = walksStore.useStore(({ walks }) =>
    walks.some(({ outing }) => outing?.donePlaceIds.includes(id)),
  );
  const facts: PlaceFact[] = [];

  if (trail?.figureSource === 'publisher') {
    facts.push(createTextFact('figures', 'info-outline', t('trails:card.publisher')));
  }
  if (trail?.isDemo) facts.push(createTextFact('figures', 'science', t('trails:card.demo')));
  if (trail) {
    const shape = getTrailShape(trail);
    facts.push(createTextFact('badges', SHAPE_ICONS[shape], t(`trails:shapes.${shape}`)));
  }
  if (distanceKm !== undefined) {
    const distance = formatDistance(distanceKm);
    facts.push({
      row: 'footer',
      icon: 'near-me',
      iconColor: 'textSecondary',
      text: distance,
      inlineText: t('distance', { distance }),
    });
  }
  if (ratingAvg !== null && ratingCount > 0) {
    const rating = formatNumber(ratingAvg, 1);
    const text = `${rating}\u00A0(${formatNumber(ratingCount)})`;
    facts.push({
      row: 'footer',
      icon: 'star',
      iconColor: 'rating',
      text,
      inlineText: `★\u00A0${text}`,
      description: t('rating', { rating, count: ratingCount }),
    });
  }
  if (isDone) {
    const fact = createTextFact('footer', 'check-circle', t('done'));
    facts.push({ ...fact, iconColor: 'primary', inlineText: `✓\u00A0${fact.text}` });
  }
  return facts;
}
