import { useTranslation } from 'react-i18next';

import type { Action } from '@/components/ui/action';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { openAppSettings } from '@/services/openAppSettings';

/** Returns the action after a denial: `onRequest` while the system still prompts, then Settings. */
export function usePermissionAction(onRequest: () => unknown): Action {
  const { t } = useTranslation(['location', 'common']);
  const { permission, canAskAgain } = useLocationAccess();
  return permission !== 'granted' && canAskAgain
    ? { label: t('allow'), onPress: () => void onRequest() }
    : { label: t('common:actions.openSettings'), onPress: () => void openAppSettings() };
}
