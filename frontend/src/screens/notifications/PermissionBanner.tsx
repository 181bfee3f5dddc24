import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { Banner } from '@/components/ui/Banner';
import type { LocationStatus } from '@/features/location/useUserLocation';
import type { SystemNotificationPermission } from '@/services/notifications/systemNotificationTypes';
import { openAppSettings } from '@/services/openAppSettings';
import type { IconName } from '@/theme/icons';

type Status = LocationStatus | SystemNotificationPermission;

interface PermissionBannerProps {
  status: Status | undefined;
  icon: IconName;
  message: string;
  onRequest: () => void;
}

/** Renders nothing unless `status` needs an action of the user. */
export function PermissionBanner({
  status,
  onRequest,
  ...content
}: PermissionBannerProps): ReactElement | null {
  const { t } = useTranslation(['notifications', 'common']);
  const actions: Partial<Record<Status, Action>> = {
    undetermined: { label: t('settings.allow'), onPress: onRequest },
    unavailable: { label: t('common:actions.retry'), onPress: onRequest },
    denied: {
      label: t('common:actions.openSettings'),
      onPress: (): void => void openAppSettings(),
    },
  };
  const action = status && actions[status];
  return action ? <Banner tone="warning" action={action} {...content} /> : null;
}
