import type { UseQueryResult } from '@tanstack/react-query';
import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { PlanB, PlanBPlace } from '@vadrouille/domain/planning/plan-b';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Heading } from '@/components/ui/Heading';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { openPlace } from '@/features/places/placeNavigation';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useApiQuery } from '@/services/api/useApiQuery';
import { radii } from '@/theme/metrics';

import { findPlaceChecklist } from '../checklistsStore';
import type { DatedPlan } from './datedPlan';
import { PlanBPreview } from './PlanBPreview';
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
  onSelect: (place: PlanBPlace) => void;
}

function usePlanBQuery(plan: DatedPlan): UseQueryResult<PlanB> {
  return useApiQuery(PLACE_ENDPOINTS.getPlanB, {
    params: { id: plan.place.id },
    query: { date: plan.date },
  });
}

function PlanBOptions({ plan, onSelect }: PlanBOptionsProps): ReactElement {
  const { t } = useTranslation('planning');
  const { data, error, refetch } = usePlanBQuery(plan);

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
  const isFocused = useIsFocused();
  const { data } = usePlanBQuery(plan);
  const [selectedPlace, setSelectedPlace] = useState<PlanBPlace>();
  // A review written from the place's page changes its rating while it is selected.
  const place =
    SECTIONS.flatMap((section) => data?.[section] ?? []).find(
      ({ id }) => id === selectedPlace?.id,
    ) ?? selectedPlace;
  const weekday = formatWeekday(plan.date);

  if (!place) {
    return (
      <Sheet visible title={t('planB.title', { weekday })} onClose={onClose}>
        <PlanBOptions plan={plan} onSelect={setSelectedPlace} />
      </Sheet>
    );
  }

  const otherDate = findPlaceChecklist(place.id)?.date;
  const hasConflict = !!otherDate && otherDate >= today && otherDate !== plan.date;
  const footer = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('planB.back')}
        onPress={() => setSelectedPlace(undefined)}
      />
      <Button
        label={t(hasConflict ? 'bestDay.move' : 'planB.apply', { weekday })}
        onPress={() => {
          onClose();
          applyPlanB(place);
        }}
      />
    </ButtonRow>
  );
  return (
    // The sheet would cover the place's page, and comes back after it.
    <Sheet visible={isFocused} title={place.name} footer={footer} onClose={onClose}>
      {hasConflict && (
        <Banner
          tone="warning"
          icon="event"
          message={t('planB.conflict', { name: place.name, day: formatDate(otherDate, 'longDay') })}
        />
      )}
      <PlanBPreview place={place} onOpenPage={() => openPlace(place.id)} />
    </Sheet>
  );
}
