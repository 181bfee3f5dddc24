import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { RoutePlan } from '@vadrouille/domain/navigation/navigation-plan';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { getGapKind } from '@/features/directions/routeGaps';
import { TravelModeControl } from '@/features/directions/TravelModeControl';

import { useModeChange } from './useModeChange';

interface ModeSwitchProps {
  plan: RoutePlan;
  position: Coordinates;
  hasArrived: boolean;
}

/** After arrival, offers only the walk that remains where the road ends. */
export function ModeSwitch({ plan, position, hasArrived }: ModeSwitchProps): ReactElement | null {
  const { t } = useTranslation('navigation');
  const { changeMode, pendingMode } = useModeChange(position, plan.destination);
  const { mode } = plan.route;

  if (!hasArrived) return <TravelModeControl value={pendingMode ?? mode} onChange={changeMode} />;
  const gapKind = getGapKind(plan.route);
  if (mode === 'walk' || !gapKind || gapKind === 'water') return null;
  return (
    <Button
      variant="secondary"
      icon="directions-walk"
      label={t('route.continueOnFoot')}
      loading={pendingMode !== undefined}
      onPress={() => changeMode('walk')}
    />
  );
}
