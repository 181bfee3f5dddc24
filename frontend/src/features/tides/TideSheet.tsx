import type { SavedPlace } from '@vadrouille/domain/checklists/saved-place';
import { capitalizeText } from '@vadrouille/domain/i18n/capitalize-text';
import { tideQuerySchema, type TideReport } from '@vadrouille/domain/tides/tide';
import { addDays, getParisDate } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { DateField } from '@/components/ui/DateField';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Sheet } from '@/components/ui/Sheet';
import { Skeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useParisDate } from '@/features/weather/useParisDate';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { radii, spacing } from '@/theme/metrics';

import { TideChart } from './TideChart';
import { useTidesQuery } from './useTidesQuery';
import { useTideText } from './useTideText';

/** The height of a day's chart, table and notes. */
const SKELETON_HEIGHT = 370;
const MIN_DATE = '2000-01-01';

interface TideDayProps {
  place: SavedPlace;
  date: string;
  report: TideReport;
}

function TideDay({ place, date, report }: TideDayProps): ReactElement {
  const { t } = useTranslation('tides');
  const { formatTideHeight } = useFormatters();
  const { formatTideTime, describeStation } = useTideText();
  const extremes = report.extremes.filter(({ time }) => getParisDate(new Date(time)) === date);
  return (
    <>
      <TideChart position={place} date={date} curve={report.curve} extremes={extremes} />
      <View style={styles.table}>
        {extremes.map(({ time, kind, heightM, coefficient }) => (
          <View key={time} accessible style={styles.row}>
            <Icon name={kind === 'high' ? 'north' : 'south'} color="info" size={18} />
            <Text style={styles.kind}>{t(`kinds.${kind}`)}</Text>
            <Text variant="bodyStrong" style={styles.cell}>
              {formatTideTime(time, date)}
            </Text>
            <Text style={styles.cell}>{formatTideHeight(heightM)}</Text>
            <Text variant="caption" color="textSecondary" style={styles.cell}>
              {coefficient !== undefined && t('shortCoefficient', { value: coefficient })}
            </Text>
          </View>
        ))}
      </View>
      {report.hasTidalPassage && (
        <Banner
          tone="warning"
          icon="waves"
          title={t('passage')}
          message={`${t('noGuarantee')} ${t('passageNote')}`}
        />
      )}
      <Text variant="caption" color="textSecondary">
        {`${describeStation(report.station)} ${t('disclaimer')}`}
      </Text>
    </>
  );
}

export function TideSheet({
  place,
  onClose,
}: {
  place: SavedPlace;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('tides');
  const formatDate = useDateFormatter();
  const today = useParisDate();
  const [date, setDate] = useState(today);
  // A browser's field passes through incomplete dates while the user types.
  const [draft, setDraft] = useState<string | null>(today);
  const { data: report, error, refetch } = useTidesQuery(place.id, date);

  function selectDate(newDate: string | null): void {
    setDraft(newDate);
    if (newDate && tideQuerySchema.safeParse({ from: newDate }).success) setDate(newDate);
  }

  const renderStep = (
    icon: 'chevron-left' | 'chevron-right',
    label: string,
    step: number,
  ): ReactElement => (
    <IconButton
      isRepeatable
      icon={icon}
      label={label}
      onPress={() => selectDate(addDays(date, step))}
    />
  );
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    <Sheet visible title={t('title')} onClose={onClose}>
      <View style={styles.row}>
        {renderStep('chevron-left', t('previousDay'), -1)}
        <Text variant="bodyStrong" aria-live="polite" style={styles.date}>
          {capitalizeText(formatDate(date, isCurrentYear ? 'longDay' : 'fullDate'))}
        </Text>
        {renderStep('chevron-right', t('nextDay'), 1)}
      </View>
      {report ? (
        <TideDay place={place} date={date} report={report} />
      ) : error ? (
        <ErrorState error={error} onRetry={() => void refetch()} />
      ) : (
        <Skeleton height={SKELETON_HEIGHT} radius={radii.md} />
      )}
      <DateField label={t('otherDay')} value={draft} minDate={MIN_DATE} onChange={selectDate} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Four tides high, so that the day buttons stay under the finger on a day of three.
  table: { gap: spacing.sm, minHeight: 116 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  date: { flex: 1, textAlign: 'center' },
  kind: { flex: 1.6 },
  cell: { flex: 1, textAlign: 'right' },
});
