import { assessOuting } from '@vadrouille/domain/conditions/assess-outing';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { radii } from '@/theme/metrics';

import { ANSWER_CARD_HEIGHT, AnswerCard } from './AnswerCard';
import { AnswerSheet } from './AnswerSheet';
import { useAnswerText } from './useAnswerText';
import type { Outings } from './useOutings';

export function AnswerSkeleton(): ReactElement {
  const { t } = useTranslation('conditions');
  return (
    <SkeletonGroup aria-label={t('loading')}>
      <Skeleton height={ANSWER_CARD_HEIGHT} radius={radii.lg} />
    </SkeletonGroup>
  );
}

interface AnswerProps {
  placeId: string;
  outings: Outings;
  /** Lets the user choose the day. Without it, the caller shows the day and the headline omits it. */
  onSelectDate?: (date: string) => void;
  /** Leaves out what a row of weather figures above it already says. */
  isBelowWeather?: boolean;
}

/** The answer to "Can I go that day?" in one line, which opens its reasons. */
export function Answer({
  placeId,
  outings,
  onSelectDate,
  isBelowWeather,
}: AnswerProps): ReactElement | null {
  const text = useAnswerText(outings.outing.place, { isDated: !onSelectDate });
  const isOffline = useIsOfflineMode();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const assessment = assessOuting(outings.outing);
  if (outings.isLoading && !isOffline && !isSheetOpen) return <AnswerSkeleton />;
  const reasons = assessment.reasons.filter(
    ({ kind }) => !isBelowWeather || (kind !== 'outlook' && kind !== 'weather_unknown'),
  );
  const lines = text.describeKeyReasons({ ...assessment, reasons });
  if (assessment.verdict === 'unknown' && lines.length === 0) return null;
  return (
    <>
      <AnswerCard
        assessment={assessment}
        headline={(onSelectDate ? text.describeDatedHeadline : text.describeHeadline)(assessment)}
        lines={lines}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <AnswerSheet
          {...{ placeId, outings, onSelectDate }}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
