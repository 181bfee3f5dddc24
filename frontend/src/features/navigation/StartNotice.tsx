import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { openAppSettings } from '@/services/openAppSettings';

import { useActivePlan } from './session/useNavigationSession';
import type { StartFailure } from './useNavigationStart';

/** Explains why a navigation did not start, or that starting one replaces the active one. */
export function StartNotice({ failure }: { failure?: StartFailure }): ReactElement | null {
  const { t } = useTranslation(['navigation', 'common']);
  // Read once, since the navigation being started becomes active before this notice unmounts.
  const [replacedPlan] = useState(useActivePlan());
  if (failure) {
    return (
      <Banner
        tone="danger"
        icon="location-off"
        message={t(`start.${failure}`)}
        action={{ label: t('common:actions.openSettings'), onPress: () => void openAppSettings() }}
      />
    );
  }
  return (
    replacedPlan && (
      <Banner message={t('start.replaces', { name: replacedPlan.destination.name })} />
    )
  );
}
