import type { ReadingPart } from '@vadrouille/domain/search/query-reading';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useFormatters } from '@/i18n/useFormatters';

interface ReadingNoticeProps {
  parts: readonly ReadingPart[];
  style?: StyleProp<ViewStyle>;
}

/** Says which words the search ignored, and how far it was widened, to find a place. */
export function ReadingNotice({ parts, style }: ReadingNoticeProps): ReactElement | null {
  const { t } = useTranslation('filters');
  const { formatDistance } = useFormatters();
  const droppedLabels = parts.filter(({ isDropped }) => isDropped).map(({ label }) => label);
  const radiusKm = parts.find(({ isWidened, isDropped }) => isWidened && !isDropped)?.radiusKm;
  const sentences = [
    droppedLabels.length > 0 && t('reading.dropped', { words: droppedLabels.join(', ') }),
    radiusKm && t('reading.widened', { distance: formatDistance(radiusKm) }),
  ].filter(Boolean);
  if (sentences.length === 0) return null;
  return <Banner icon="search" message={sentences.join(' ')} style={style} />;
}
