import { useMutation } from '@tanstack/react-query';
import { START_STEP_MS } from '@vadrouille/domain/departure/plan-departure';
import {
  estimateAbsenceMs,
  getDefaultStartMs,
  isDurationMinimum,
  isReturnAssumed,
} from '@vadrouille/domain/departure/return-time';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { getTrailShape } from '@vadrouille/domain/trails/hike-filter';
import { DAY_MS } from '@vadrouille/domain/units/durations';
import { getParisDate } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Sheet } from '@/components/ui/Sheet';
import { Switch } from '@/components/ui/Switch';
import { Text } from '@/components/ui/Text';
import { DayChips } from '@/features/weather/DayChips';
import { TimeStepper } from '@/features/weather/hours/TimeStepper';
import { shareText } from '@/services/share/shareText';
import { useNowMs } from '@/services/useNowMs';

import { type SharedHike, useHikeMessage } from './useHikeMessage';

interface TellSomeoneSheetProps {
  hike: SharedHike;
  /** The day of the walk, by default today. */
  date?: string;
  onClose: () => void;
}

export function TellSomeoneSheet({ hike, date, onClose }: TellSomeoneSheetProps): ReactElement {
  const { t } = useTranslation('tellSomeone');
  const { trail } = hike;
  const nowMs = useNowMs();
  const [startMs, setStartMs] = useState(() =>
    getDefaultStartMs(date ?? getParisDate(new Date(nowMs)), nowMs),
  );
  const [hasReturn, setHasReturn] = useState(() => isReturnAssumed(trail));
  const [adjustmentMs, setAdjustmentMs] = useState(0);
  const estimateMs = estimateAbsenceMs(trail, { hasReturn });
  const endMs = startMs + estimateMs + adjustmentMs;
  const { message, formatClock, formatDay } = useHikeMessage(hike, { startMs, endMs, hasReturn });
  const { mutate: shareMessage, data: outcome, isError } = useMutation({ mutationFn: shareText });
  const canEndAt = (timeMs: number): boolean => timeMs > Math.max(startMs, nowMs);
  const endDay = capitalizeText(formatDay(endMs));

  function changeReturn(value: boolean): void {
    setHasReturn(value);
    setAdjustmentMs(0);
  }

  const footer = (
    <>
      {outcome === 'copied' && <Banner tone="success" message={t('copied')} />}
      {isError && <Banner tone="danger" message={t('failed')} />}
      <Button icon="send" label={t('send')} onPress={() => shareMessage(message)} />
    </>
  );
  return (
    <Sheet visible title={t('title')} onClose={onClose} footer={footer}>
      <DayChips
        date={getParisDate(new Date(startMs))}
        onSelectDate={(selectedDate) => setStartMs(getDefaultStartMs(selectedDate, nowMs))}
      />
      <TimeStepper
        title={t('start', { time: formatClock(startMs) })}
        caption={capitalizeText(formatDay(startMs))}
        earlier={{ label: t('earlierStart'), isDisabled: endMs - START_STEP_MS <= nowMs }}
        later={{ label: t('laterStart'), isDisabled: false }}
        onStep={(direction) => setStartMs((timeMs) => timeMs + direction * START_STEP_MS)}
      />
      <TimeStepper
        title={t('end', { time: formatClock(endMs) })}
        caption={adjustmentMs === 0 ? t('withBreaks', { day: endDay }) : endDay}
        earlier={{ label: t('earlierEnd'), isDisabled: !canEndAt(endMs - START_STEP_MS) }}
        later={{ label: t('laterEnd'), isDisabled: false }}
        onStep={(direction) => setAdjustmentMs((valueMs) => valueMs + direction * START_STEP_MS)}
      />
      {estimateMs > DAY_MS && (
        <TimeStepper
          title={t('dayCount', { count: Math.ceil((endMs - startMs) / DAY_MS) })}
          caption={t('dayCountCaption')}
          earlier={{ label: t('fewerDays'), isDisabled: !canEndAt(endMs - DAY_MS) }}
          later={{ label: t('moreDays'), isDisabled: false }}
          onStep={(direction) => setAdjustmentMs((valueMs) => valueMs + direction * DAY_MS)}
        />
      )}
      {getTrailShape(trail) === 'one_way' && (
        <Switch label={t('hasReturn')} value={hasReturn} onValueChange={changeReturn} />
      )}
      {isDurationMinimum(trail) && <Banner tone="warning" message={t('minimum')} />}
      <Card>
        <Text variant="label" color="textSecondary">
          {t('preview')}
        </Text>
        <Text variant="caption" selectable>
          {message}
        </Text>
      </Card>
      <Text variant="caption" color="textSecondary">
        {t('reminder')}
      </Text>
    </Sheet>
  );
}
