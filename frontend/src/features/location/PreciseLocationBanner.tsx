import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { Action } from '@/components/ui/action';
import { Banner } from '@/components/ui/Banner';
import { useLocationAccess } from '@/services/location/useLocationAccess';
import { openAppSettings } from '@/services/openAppSettings';

/** Android prompts for precise location until it is denied twice. iOS has only its Settings. */
export function usePreciseLocationAction(): Action {
  const { t } = useTranslation(['location', 'common']);
  const { requestPermission } = useLocationAccess();
  const [canPrompt, setCanPrompt] = useState(Platform.OS === 'android');
  return canPrompt
    ? { label: t('allow'), onPress: () => void requestPermission().then(() => setCanPrompt(false)) }
    : { label: t('common:actions.openSettings'), onPress: () => void openAppSettings() };
}

/** Shows why an approximate position is not enough for `purpose`, and requests a precise one. */
export function PreciseLocationBanner({
  purpose,
}: {
  purpose: 'guidance' | 'recording' | 'emergency' | 'pin';
}): ReactElement {
  const { t } = useTranslation('location');
  return (
    <Banner
      tone="warning"
      icon="gps-not-fixed"
      title={t('approximate.title')}
      message={t(`approximate.${purpose}`)}
      action={usePreciseLocationAction()}
    />
  );
}
