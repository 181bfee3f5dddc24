import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

interface RetryBannerProps {
  message: string;
  onRetry: () => void;
}

/** The error state of one part of the screen, which leaves the other parts usable. */
export function RetryBanner({ message, onRetry }: RetryBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="cloud-off"
      message={message}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
