import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { showRemovalToast, showToast } from '@/services/toasts';

import {
  addFavorite,
  canAddFavorite,
  FAVORITE_MAX_COUNT,
  removeFavorite,
  useFavorite,
} from './favoritesStore';

interface FavoriteButtonProps {
  place: SavedPlace;
  variant?: 'plain' | 'scrim';
}

export function FavoriteButton({ place, variant = 'plain' }: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation('favorites');
  const isFavorite = useFavorite(place.id) !== undefined;

  function toggleFavorite(): void {
    if (isFavorite) {
      showRemovalToast(t('removed'), removeFavorite(place));
    } else if (canAddFavorite()) {
      addFavorite(place);
    } else {
      showToast({ tone: 'error', message: t('limitReached', { limit: FAVORITE_MAX_COUNT }) });
    }
  }

  const plainColor = isFavorite ? 'danger' : 'textSecondary';
  return (
    <IconButton
      icon={isFavorite ? 'favorite' : 'favorite-border'}
      label={t(isFavorite ? 'remove' : 'add', { name: place.name })}
      variant={variant}
      color={variant === 'plain' ? plainColor : undefined}
      onPress={toggleFavorite}
    />
  );
}
