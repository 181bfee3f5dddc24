import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { useErrorText } from '@/i18n/useErrorText';
import { useLocale } from '@/i18n/useLocale';
import type { AdSlotProps } from '@/services/adSlot';
import { useApi } from '@/services/api/useApi';
import { useApiQuery } from '@/services/api/useApiQuery';
import { showToast } from '@/services/toasts';

import { AdBanner } from './AdBanner';
import { HouseAdSlot } from './HouseAdSlot';

const SPONSORS_STALE_TIME_MS = HOUR_MS;

/** The production `AdSlot`: the server's sponsor banners in rotation, or else the house banners. */
export function SponsorAdSlot({ slotIndex }: AdSlotProps): ReactElement {
  const api = useApi();
  const locale = useLocale();
  const { describeError } = useErrorText();
  const { data } = useApiQuery(PLACE_ENDPOINTS.listSponsors, {
    // An empty token keeps the session out of the request.
    token: '',
    staleTime: SPONSORS_STALE_TIME_MS,
    retryOnMount: false,
  });
  const banner = data?.items[slotIndex % data.items.length];
  if (!banner) return <HouseAdSlot slotIndex={slotIndex} />;

  function openLink(url: string): void {
    Linking.openURL(url).catch((error: unknown) =>
      showToast({ tone: 'error', message: describeError(error) }),
    );
  }

  return (
    <AdBanner
      {...banner[locale]}
      icon="campaign"
      imageUrl={banner.imageUrl && api.resolveApiUrl(banner.imageUrl)}
      onPress={() => openLink(banner.url)}
    />
  );
}
