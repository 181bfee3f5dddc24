import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/services/ServicesContext';
import { shareLink } from '@/services/share/shareLink';
import { showToast } from '@/services/toasts';

interface ShareButtonProps {
  place: PlaceSummary;
  variant: 'plain' | 'scrim';
}

export function ShareButton({ place, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation('placeDetail');
  const { apiUrl } = useServices();

  async function sharePlace(): Promise<void> {
    try {
      const outcome = await shareLink({ title: place.name, path: `/place/${place.id}`, apiUrl });
      if (outcome === 'copied') showToast({ message: t('share.copied') });
    } catch {
      showToast({ tone: 'error', message: t('share.failed') });
    }
  }

  return (
    <IconButton
      icon="share"
      label={t('share.action')}
      variant={variant}
      onPress={() => void sharePlace()}
    />
  );
}
