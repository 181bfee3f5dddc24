import { assessOuting } from '@vadrouille/domain/conditions/assess-outing';
import type { Assessment } from '@vadrouille/domain/conditions/outing';
import { tideQuerySchema } from '@vadrouille/domain/tides/tide';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { AnswerCard } from './AnswerCard';
import { HEADLINE_STYLES, selectHeadline } from './answerStyle';
import { ReasonList } from './ReasonList';
import { useAnswerText } from './useAnswerText';
import type { Outings } from './useOutings';

interface AnswerSheetProps {
  placeId: string;
  outings: Outings;
  /** Without it, the sheet explains one fixed day. */
  onSelectDate?: (date: string) => void;
  onClose: () => void;
}

function WeekPicker({
  outings,
  onSelectDate,
}: Required<Pick<AnswerSheetProps, 'outings' | 'onSelectDate'>>): ReactElement {
  const { t } = useTranslation('conditions');
  const styles = useStyles();
  const formatDate = useDateFormatter();
  const { describeDatedHeadline } = useAnswerText(outings.outing.place);

  function renderDay(assessment: Assessment): ReactElement {
    const { date } = assessment;
    const { icon, tone } = HEADLINE_STYLES[selectHeadline(assessment)];
    const isSelected = date === outings.outing.date;
    const labels = [
      formatDate(date, 'shortWeekday').replace('.', ''),
      String(Number(date.slice(8))),
    ];
    return (
      <PressableScale
        key={date}
        role="radio"
        aria-checked={isSelected}
        aria-label={`${labels.join(' ')}, ${describeDatedHeadline(assessment)}`}
        style={[styles.day, isSelected && styles.selectedDay]}
        onPress={() => onSelectDate(date)}
      >
        <Text variant="micro" color="textSecondary" numberOfLines={1}>
          {labels[0]}
        </Text>
        <Text variant="label">{labels[1]}</Text>
        <Icon name={icon} color={tone} size={20} />
      </PressableScale>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('days')} style={styles.week}>
      {outings.week.map(assessOuting).map(renderDay)}
    </View>
  );
}

export function AnswerSheet({
  placeId,
  outings,
  onSelectDate,
  onClose,
}: AnswerSheetProps): ReactElement {
  const { t } = useTranslation(['conditions', 'weather']);
  const { outing, weatherQuery } = outings;
  const { describeDatedHeadline } = useAnswerText(outing.place);
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const isOffline = useIsOfflineMode();
  // A browser's field passes through incomplete dates while the user types.
  const [draft, setDraft] = useState<string | null>(outing.date);
  const assessment = assessOuting(outing);
  const weather = outing.day && weatherQuery.data;

  function selectDate(date: string | null): void {
    setDraft(date);
    if (date && date >= today && tideQuerySchema.safeParse({ from: date }).success)
      onSelectDate?.(date);
  }

  const notes = [
    weather?.report.forecast?.isDemo && t('demoWeather'),
    weather &&
      (isOffline || weatherQuery.isStale) &&
      `${t('weather:lastUpdated', { time: formatDate(weather.fetchedAt, 'deviceDateTime') })}.`,
    t('disclaimer'),
  ];
  return (
    // The full height keeps the days under the finger, whatever the number of reasons.
    <Sheet visible isFullHeight={onSelectDate !== undefined} title={t('title')} onClose={onClose}>
      {onSelectDate && <WeekPicker outings={outings} onSelectDate={selectDate} />}
      <AnswerCard assessment={assessment} headline={describeDatedHeadline(assessment)} lines={[]} />
      <ReasonList placeId={placeId} outing={outing} assessment={assessment} />
      <Text variant="caption" color="textSecondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
      {onSelectDate && (
        <DateField label={t('otherDay')} value={draft} minDate={today} onChange={selectDate} />
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  week: { flexDirection: 'row', marginHorizontal: -spacing.md },
  day: {
    flex: 1,
    minWidth: MIN_TOUCH_TARGET,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedDay: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
