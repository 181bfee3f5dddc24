import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdSlotProps } from '@/services/adSlot';

import { AdBanner } from './AdBanner';

const HOUSE_ADS = [
  { id: 'checklists', icon: 'checklist', href: '/plan?segment=checklists' },
  { id: 'favorites', icon: 'favorite-border', href: '/plan?segment=favorites' },
  { id: 'preferences', icon: 'dark-mode', href: '/profile' },
] as const;

/** Banners for the app's own features, in rotation. */
export function HouseAdSlot({ slotIndex }: AdSlotProps): ReactElement {
  const { t } = useTranslation('ads');
  const { id, icon, href } = HOUSE_ADS[slotIndex % HOUSE_ADS.length] ?? HOUSE_ADS[0];
  return (
    <AdBanner
      icon={icon}
      title={t(`${id}.title`)}
      message={t(`${id}.message`)}
      onPress={() => router.navigate(href)}
    />
  );
}
