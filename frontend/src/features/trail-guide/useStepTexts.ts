import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { listTrailSteps, type TrailStep } from '@vadrouille/domain/trails/trail-steps';
import type { TrailWays, WayStretch } from '@vadrouille/domain/trails/trail-ways';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { MANEUVER_ICONS } from '@/features/directions/maneuverIcons';
import { useFormatters } from '@/i18n/useFormatters';
import type { IconName } from '@/theme/icons';

export interface StepText {
  icon: IconName;
  instruction: string;
  /** The way that follows, and for how long. */
  description?: string;
  trackDistanceKm: number;
}

export function useStepTexts(ways: TrailWays | undefined): StepText[] {
  const { t } = useTranslation(['trails', 'guidance']);
  const { formatDistance } = useFormatters();

  return useMemo(() => {
    function describeWaymark({ label, colors }: NonNullable<WayStretch['waymark']>): string {
      const colorNames = colors.map((color) => t(`steps.colors.${color}`)).join('-');
      return [label, colorNames && t('steps.waymark', { colorNames })].filter(Boolean).join(', ');
    }

    function describeStep({ type, lengthM, way }: TrailStep): string | undefined {
      if (type === 'arrive') return undefined;
      const distance = formatDistance(Math.max(lengthM, 10) / 1000);
      if (!way || type === 'unmapped') return capitalizeText(t('steps.length', { distance }));
      const parts = [
        `${way.name ?? t(`steps.pathTypes.${way.pathType}`)} ${t('steps.length', { distance })}`,
        way.waymark && describeWaymark(way.waymark),
        way.sacScale !== undefined &&
          way.sacScale > 1 &&
          t('steps.sacScale', { grade: way.sacScale }),
      ];
      return parts.filter(Boolean).join(' · ');
    }

    return (ways ? listTrailSteps(ways) : []).map((step) => {
      const { type } = step;
      const isTurn =
        type !== 'depart' && type !== 'arrive' && type !== 'unmapped' && type !== 'straight';
      return {
        icon: type === 'unmapped' ? 'route' : MANEUVER_ICONS[type],
        instruction: isTurn ? t(`guidance:turns.${type}`) : t(`steps.${type}`),
        description: describeStep(step),
        trackDistanceKm: step.distanceM / 1000,
      };
    });
  }, [ways, t, formatDistance]);
}
