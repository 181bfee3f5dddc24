import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/i18n/useFormatters';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';

export interface PlaceFact {
  icon: IconName;
  iconColor: ColorToken;
  text: string;
  /** For screen readers. Starts with the visible text, which voice control matches. */
  accessibilityLabel: string;
}

/** Returns the figures of a card's last row, leaving out those that the place does not have. */
export function usePlaceFacts({ distanceKm, ratingAvg, ratingCount }: PlaceSummary): PlaceFact[] {
  const { t } = useTranslation('places');
  const { formatDistance, formatNumber } = useFormatters();
  const facts: PlaceFact[] = [];

  if (distanceKm !== undefined) {
    const distance = formatDistance(distanceKm);
    facts.push({
      icon: 'near-me',
      iconColor: 'textSecondary',
      text: distance,
      accessibilityLabel: distance,
    });
  }
  if (ratingAvg !== null && ratingCount > 0) {
    const rating = formatNumber(ratingAvg, 1);
    facts.push({
      icon: 'star',
      iconColor: 'rating',
      text: `${rating} (${formatNumber(ratingCount)})`,
      accessibilityLabel: t('rating', { rating, count: ratingCount }),
    });
  }
  return facts;
}
