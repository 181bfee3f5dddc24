import { selectDayBulletins } from '@vadrouille/domain/bulletins/day-bulletins';
import type { Assessment, Outing, Reason, Severity } from '@vadrouille/domain/conditions/outing';
import type { WeatherProblem } from '@vadrouille/domain/planning/plan-day';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { BulletinList } from '@/features/bulletins/BulletinList';
import { useTideText } from '@/features/tides/useTideText';
import type { ColorToken } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/metrics';

import { useAnswerText } from './useAnswerText';
import { useConditionsQuery } from './useConditionsQuery';

const SEVERITY_COLORS: Record<Severity, ColorToken> = {
  info: 'primary',
  gap: 'textSecondary',
  caution: 'warning',
  avoid: 'danger',
};

/** Any other reason is missing data. */
const REASON_ICONS: Partial<Record<Reason['kind'], IconName>> = {
  access: 'block',
  open: 'schedule',
  closed: 'event-busy',
  no_market: 'event-busy',
  already_closed: 'schedule',
  danger: 'warning',
  outlook: 'thermostat',
  window: 'timelapse',
  tide: 'waves',
  tidal_passage: 'waves',
  islet: 'waves',
  snow_cover: 'ac-unit',
  sunset: 'wb-twilight',
  dark: 'bedtime',
  too_late: 'wb-twilight',
  too_long: 'wb-twilight',
};

const PROBLEM_ICONS: Record<WeatherProblem['kind'], IconName> = {
  storm: 'thunderstorm',
  storm_risk: 'thunderstorm',
  rain: 'water-drop',
  snow: 'ac-unit',
  wind: 'air',
  heat: 'wb-sunny',
  cold: 'ac-unit',
};

function selectIcon(reason: Reason): IconName {
  if (reason.kind === 'weather') return PROBLEM_ICONS[reason.problem.kind];
  return REASON_ICONS[reason.kind] ?? 'help-outline';
}

interface ReasonListProps {
  placeId: string;
  outing: Outing;
  assessment: Assessment;
}

export function ReasonList({ placeId, outing, assessment }: ReasonListProps): ReactElement {
  const { t } = useTranslation('tides');
  const { describeReason, describeHighestPoint } = useAnswerText(outing.place);
  const { describeStation } = useTideText();
  const savedAt = useConditionsQuery(placeId).data?.savedAt;
  const { bulletinReport, date, nowMs } = outing;

  function describeDetail(reason: Reason): string | undefined {
    if (reason.kind === 'tide') return describeStation(reason.station);
    if (reason.kind === 'tidal_passage') {
      return [t('noGuarantee'), t('passageNote'), describeStation(reason.station)].join(' ');
    }
    if (reason.kind === 'islet') {
      return [t('isletNote'), t('noGuarantee'), describeStation(reason.station)].join(' ');
    }
    const highestPoint = reason.kind === 'outlook' ? reason.day.highestPoint : undefined;
    return highestPoint && describeHighestPoint(highestPoint);
  }

  const rows = assessment.reasons
    .filter(({ kind }) => kind !== 'bulletin' && kind !== 'bulletin_missing')
    .map((reason) => ({
      reason,
      text: describeReason(reason, date),
      detail: describeDetail(reason),
    }));
  const bulletinList = bulletinReport && (
    <BulletinList {...selectDayBulletins(bulletinReport, date, nowMs)} savedAt={savedAt} />
  );
  const [topReason] = assessment.reasons;
  const isBulletinFirst = topReason?.kind === 'bulletin' && topReason.severity !== 'info';
  return (
    <>
      {isBulletinFirst && bulletinList}
      {rows.map(({ reason, text, detail }) => (
        <View key={text} accessible style={styles.row}>
          <Icon name={selectIcon(reason)} color={SEVERITY_COLORS[reason.severity]} size={20} />
          <View style={styles.texts}>
            <Text variant="label">{text}</Text>
            {detail !== undefined && (
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            )}
          </View>
        </View>
      ))}
      {!isBulletinFirst && bulletinList}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
