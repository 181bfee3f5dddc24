import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { usePlaceQuery } from '@/features/places/placeQueries';
import { isNotFoundError } from '@/services/api/ApiError';

/** Undefined until the server has responded. */
export function useIsPlaceRemoved(placeId: string | undefined): boolean | undefined {
  const { error, isSuccess } = usePlaceQuery(placeId ?? '', { isEnabled: placeId !== undefined });
  if (isNotFoundError(error)) return true;
  return isSuccess ? false : undefined;
}

export function RemovedPlaceNotice(): ReactElement {
  const { t } = useTranslation('planning');
  return <Banner tone="warning" icon="wrong-location" message={t('placeRemoved')} />;
}
