import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export interface PlaceFact {
  icon: IconName;
  iconColor: ColorToken;
  text: string;
  /** The same fact for a line of text that has no icons. */
  inlineText: string;
  /** For screen readers. Starts with the visible text, which voice control matches. */
  accessibilityLabel: string;
}

function createTextFact(icon: IconName, text: string): PlaceFact {
  return { icon, iconColor: 'textSecondary', text, inlineText: text, accessibilityLabel: text };
}

/** Returns the figures of a card's last row, leaving out those that the place does not have. */
export function usePlaceFacts({
  distanceKm,
  ratingAvg,
  ratingCount,
  trail,
}: PlaceSummary): PlaceFact[] {
  const { t } = useTranslation(['places', 'trails']);
  const { formatDistance, formatNumber } = useFormatters();
  const facts: PlaceFact[] = [];

  if (trail?.figureSource === 'publisher') {
    facts.push(createTextFact('info-outline', t('trails:card.publisher')));
  }
  if (trail?.isDemo) facts.push(createTextFact('science', t('trails:card.demo')));
  if (trail?.isLoop) facts.push(createTextFact('loop', t('trails:loop')));
  if (distanceKm !== undefined) {
    const distance = formatDistance(distanceKm);
    facts.push({
      icon: 'near-me',
      iconColor: 'textSecondary',
      text: distance,
      inlineText: t('distance', { distance }),
      accessibilityLabel: distance,
    });
  }
  if (ratingAvg !== null && ratingCount > 0) {
    const rating = formatNumber(ratingAvg, 1);
    const text = `${rating} (${formatNumber(ratingCount)})`;
    facts.push({
      icon: 'star',
      iconColor: 'rating',
      text,
      inlineText: `★\u00A0${text}`,
      accessibilityLabel: t('rating', { rating, count: ratingCount }),
    });
  }
  return facts;
}
