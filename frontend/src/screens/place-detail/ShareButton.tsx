import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/services/ServicesContext';
import { shareLink } from '@/services/share/shareLink';
import { showToast } from '@/services/toasts';

interface ShareButtonProps {
  title: string;
  path: string;
  variant: 'plain' | 'scrim';
}

export function ShareButton({ title, path, variant }: ShareButtonProps): ReactElement {
  const { t } = useTranslation('placeDetail');
  const { apiUrl } = useServices();

  async function sharePage(): Promise<void> {
    try {
      const outcome = await shareLink({ title, path, apiUrl });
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
      onPress={() => void sharePage()}
    />
  );
}
