import { useQuery } from '@tanstack/react-query';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { planBSchema } from '@vadrouille/domain/planning/plan-b';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Heading } from '@/components/ui/Heading';
import { Sheet } from '@/components/ui/Sheet';
import { type Confirmation, SheetConfirmation } from '@/components/ui/SheetConfirmation';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { findPlaceChecklist } from '@/features/checklists/checklistsStore';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useApi } from '@/services/api/useApi';
import { radii } from '@/theme/metrics';

import type { DatedPlan } from './datedPlan';
import { PlanBRow } from './PlanBRow';
import { useApplyPlanB } from './useApplyPlanB';
import { usePlanText } from './usePlanText';

const SECTIONS = ['similar', 'indoor'] as const;

interface PlanBSheetProps {
  plan: DatedPlan;
  onClose: () => void;
}

interface PlanBOptionsProps {
  plan: DatedPlan;
  onSelect: (place: PlaceSummary) => void;
}

function PlanBOptions({ plan, onSelect }: PlanBOptionsProps): ReactElement {
  const { t } = useTranslation('planning');
  const api = useApi();
  const { data, error, refetch } = useQuery({
    queryKey: ['weather', 'planB', plan.place.id, plan.date],
    queryFn: ({ signal }) =>
      api.get(`/places/${plan.place.id}/plan-b`, planBSchema, {
        params: { date: plan.date },
        signal,
      }),
  });

  if (!data) {
    return error ? (
      <ErrorState error={error} onRetry={() => void refetch()} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={240} radius={radii.lg} />
      </SkeletonGroup>
    );
  }
  const sections = SECTIONS.filter((section) => data[section].length > 0);
  if (sections.length === 0) {
    return (
      <EmptyState icon="umbrella" title={t('planB.empty')} message={t('planB.emptyMessage')} />
    );
  }
  return (
    <>
      <Text variant="caption" color="textSecondary">
        {t('planB.hint', { title: plan.title })}
      </Text>
      {sections.map((section) => (
        <Fragment key={section}>
          <Heading level={3} variant="label" color="accentText">
            {t(`planB.${section}`)}
          </Heading>
          {data[section].map((place) => (
            <PlanBRow key={place.id} place={place} onPress={() => onSelect(place)} />
          ))}
        </Fragment>
      ))}
      {data.indoor.length > 0 && (
        <Text variant="caption" color="textSecondary">
          {t('planB.indoorNote')}
        </Text>
      )}
    </>
  );
}

export function PlanBSheet({ plan, onClose }: PlanBSheetProps): ReactElement {
  const { t } = useTranslation('planning');
  const { formatWeekday } = usePlanText();
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const applyPlanB = useApplyPlanB(plan);
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const weekday = formatWeekday(plan.date);

  function applyPlace(place: PlaceSummary): void {
    onClose();
    applyPlanB(place);
  }

  /** Asks before replacing another upcoming date of `place`. */
  function selectPlace(place: PlaceSummary): void {
    const date = findPlaceChecklist(place.id)?.date;
    if (!date || date < today || date === plan.date) return applyPlace(place);
    setConfirmation({
      title: t('planB.conflictTitle'),
      message: t('planB.conflictMessage', { name: place.name, day: formatDate(date, 'longDay') }),
      confirmLabel: t('bestDay.move', { weekday }),
      confirmVariant: 'primary',
      onConfirm: () => applyPlace(place),
    });
  }

  return (
    <Sheet visible title={confirmation?.title ?? t('planB.title', { weekday })} onClose={onClose}>
      {confirmation ? (
        <SheetConfirmation
          confirmation={confirmation}
          onCancel={() => setConfirmation(undefined)}
        />
      ) : (
        <PlanBOptions plan={plan} onSelect={selectPlace} />
      )}
    </Sheet>
  );
}
