import { computeBearingDeg } from '@vadrouille/domain/geo/bearing';
import { computeDistanceM } from '@vadrouille/domain/geo/coordinates';
import { getCoordinates } from '@vadrouille/domain/trails/track';
import { getTrackSegments, type Trail } from '@vadrouille/domain/trails/trail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListOption, OptionList } from '@/components/ui/OptionList';
import { getCompassPoint } from '@/features/location/compassPoint';
import { useFormatters } from '@/i18n/useFormatters';

/** Straight distance (m) from the start over which the initial bearing is measured. */
const BEARING_BASELINE_M = 150;

interface TrailDirectionListProps {
  trail: Trail;
  isReversed: boolean;
  onChange: (isReversed: boolean) => void;
}

function computeInitialBearingDeg({ track }: Trail, isReversed: boolean): number | undefined {
  const points = getTrackSegments(track).flat().map(getCoordinates);
  if (isReversed) points.reverse();
  const [start] = points;
  const target =
    start && points.find((point) => computeDistanceM(start, point) >= BEARING_BASELINE_M);
  return start && target && computeBearingDeg(start, target);
}

export function TrailDirectionList({
  trail,
  isReversed,
  onChange,
}: TrailDirectionListProps): ReactElement {
  const { t } = useTranslation(['navigation', 'directions']);
  const { formatElevation } = useFormatters();

  function createOption(value: boolean): ListOption<boolean> {
    const bearingDeg = computeInitialBearingDeg(trail, value);
    const gainM = value ? trail.lossM : trail.gainM;
    const details = [
      !trail.isLoop && t(value ? 'trail.fromFinish' : 'trail.fromStart'),
      bearingDeg !== undefined &&
        t('trail.heading', { direction: t(`compass.${getCompassPoint(bearingDeg)}`) }),
      gainM !== null && t('directions:gain', { elevation: formatElevation(gainM) }),
    ];
    return {
      value,
      icon: value ? 'u-turn-left' : 'straight',
      label: t(value ? 'trail.reversed' : 'trail.forward'),
      description: details.filter(Boolean).join(' · '),
    };
  }

  return (
    <OptionList
      title={t('trail.direction')}
      options={[false, true].map(createOption)}
      value={isReversed}
      onSelect={onChange}
    />
  );
}
