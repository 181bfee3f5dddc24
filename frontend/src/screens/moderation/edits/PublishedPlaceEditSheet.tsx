import { useQuery } from '@tanstack/react-query';
import { placeSchema } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useErrorText } from '@/i18n/useErrorText';
import { useApi } from '@/services/api/useApi';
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
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['moderation', 'place', placeId],
    queryFn: ({ signal }) => api.get(`/places/${placeId}`, placeSchema, { signal }),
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
