import type { ReactElement } from 'react';

import { AdBanner } from '@/features/ads/AdBanner';
import type { AdSlotProps } from '@/services/adSlot';
import { useLocale } from '@/i18n/useLocale';

const MESSAGES = {
  en: { title: 'Test banner', message: 'Shown in development only.' },
  fr: { title: 'Bannière de test', message: 'Affichée uniquement en développement.' },
};

/** Shows its slot number, so that the position of each banner can be checked. */
export function FakeAdSlot({ slotIndex }: AdSlotProps): ReactElement {
  const { title, message } = MESSAGES[useLocale()];
  return <AdBanner icon="campaign" title={`${title} ${slotIndex + 1}`} message={message} />;
}
