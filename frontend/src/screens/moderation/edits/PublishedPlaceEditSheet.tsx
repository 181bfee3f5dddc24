import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useErrorText } from '@/i18n/useErrorText';
import { MODERATION_KEY } from '@/services/api/queryKeys';
import { useApiQuery } from '@/services/api/useApiQuery';
import { useTheme } from '@/theme/useTheme';

import { PlaceEditSheet } from './PlaceEditSheet';

interface PublishedPlaceEditSheetProps {
  placeId: string;
  onClose: () => void;
}

/** Opens the sheet once the place's current values have loaded, never on cached ones. */
export function PublishedPlaceEditSheet({
  placeId,
  onClose,
}: PublishedPlaceEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { describeError } = useErrorText();
  const { data, error, refetch } = useApiQuery(PLACE_ENDPOINTS.getPlace, {
    params: { id: placeId },
    queryKey: [...MODERATION_KEY, 'place', placeId],
    gcTime: 0,
  });

  if (data) return <PlaceEditSheet place={data} onClose={onClose} />;
  if (!error) return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  return (
    <Banner
      tone="danger"
      message={describeError(error)}
      action={{ label: t('actions.retry'), onPress: () => void refetch() }}
    />
  );
}
