import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { PlaceAction } from '@/features/places/placeAction';

export function useDirectionsAction({ id }: PlaceSummary): PlaceAction {
  const { t } = useTranslation('directions');
  return {
    id: 'directions',
    label: t('title'),
    icon: 'directions',
    onPress: () => router.push({ pathname: '/place/[id]/directions', params: { id } }),
  };
}
