import { useMutation } from '@tanstack/react-query';
import type { PlaceCredit } from '@vadrouille/domain/places/place';
import type { Trail, TrailPlace } from '@vadrouille/domain/trails/trail';
import type { TrailAmenities } from '@vadrouille/domain/trails/trail-amenities';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useReturnNote, useTrailNotes } from '@/features/trails/useTrailNotes';
import { useTrailBadges, useTrailStatistics } from '@/features/trails/useTrailStatistics';
import { useFormatters } from '@/i18n/useFormatters';
import { useLocale } from '@/i18n/useLocale';
import { useSourceCredits } from '@/i18n/useSourceCredits';
import { useApi } from '@/services/api/useApi';
import { usePreferences } from '@/services/preferences';
import { printHtml } from '@/services/print/printHtml';
import { showToast } from '@/services/toasts';

import { renderTrailSheet } from './print/renderTrailSheet';
import { useStepTexts } from './useStepTexts';
import { useTrailheadText } from './useTrailheadText';
import { useWaypoints } from './useWaypoints';

interface PrintButtonProps {
  name: string;
  locality?: string;
  trail: Trail;
  places: readonly TrailPlace[] | undefined;
  amenities: TrailAmenities | undefined;
  credits?: readonly PlaceCredit[];
  /** True while `places` or `amenities` are still to come. */
  isLoading?: boolean;
}

/** Opens the system's print dialog on a one-page sheet. */
export function PrintButton({
  name,
  locality,
  trail,
  places,
  amenities,
  credits = [],
  isLoading = false,
}: PrintButtonProps): ReactElement {
  const { t } = useTranslation('trails');
  const { resolveApiUrl } = useApi();
  const content = {
    name,
    trail,
    credits: useSourceCredits(credits).map(({ publisher, details }) =>
      [publisher, ...details].join(', '),
    ),
    resolveApiUrl,
    subtitles: [locality, ...useTrailBadges(trail).map(({ label }) => label)],
    statistics: useTrailStatistics(trail),
    notes: [useReturnNote(trail) ?? [], useTrailNotes(trail)].flat(),
    trailheadText: useTrailheadText(amenities),
    waypoints: useWaypoints(places, amenities?.items),
    steps: useStepTexts(trail.ways),
    formatters: useFormatters(),
    locale: useLocale(),
    units: usePreferences().units,
  };
  const { mutate: printSheet, isPending } = useMutation({
    mutationFn: () => printHtml(renderTrailSheet(content)),
    onError: () => showToast({ tone: 'error', message: t('print.failed') }),
  });
  return (
    <Button
      variant="secondary"
      icon="print"
      label={t('print.action')}
      loading={isPending || isLoading}
      onPress={printSheet}
    />
  );
}
