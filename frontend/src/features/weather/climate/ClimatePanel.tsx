import { EXTRAPOLATION_ELEVATION_M, type PlaceClimate } from '@vadrouille/domain/climate/climate';
import { getMonth } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Heading } from '@/components/ui/Heading';
import { RetryBanner } from '@/components/ui/RetryBanner';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { Text } from '@/components/ui/Text';
import { getParisToday } from '@/services/getParisToday';
import { useIsOfflineMode } from '@/services/offline/offlineMode';
import { spacing } from '@/theme/metrics';

import { useElevationPhrase } from '../useElevationPhrase';
import { ClimateChart } from './ClimateChart';
import { useClimateQuery } from './climateQueries';
import { MonthDetails } from './MonthDetails';
import { useClimateText } from './useClimateText';

/** About the height of the loaded content, in points. */
const SKELETON_HEIGHT = 320;

interface ClimatePanelProps {
  placeId: string;
  /** The month that is selected at first. Null selects the current one. */
  initialMonth: number | null;
  /** False for a place that is not recommended: no month is then called best. */
  hasAdvice?: boolean;
}

type ClimateContentProps = Omit<ClimatePanelProps, 'placeId'> & { climate: PlaceClimate };

function ClimateContent({ climate, initialMonth, hasAdvice }: ClimateContentProps): ReactElement {
  const { t } = useTranslation('climate');
  const { summary } = useClimateText(climate);
  const elevation = useElevationPhrase(climate);
  const [selectedMonth, onSelectMonth] = useState(() => initialMonth ?? getMonth(getParisToday()));
  const selectionProps = { climate, selectedMonth, onSelectMonth };
  return (
    <>
      {hasAdvice && <Text color="textSecondary">{summary}</Text>}
      <ClimateChart {...selectionProps} />
      <MonthDetails {...selectionProps} />
      {climate.elevationM > EXTRAPOLATION_ELEVATION_M && (
        <Text variant="caption" color="warning">
          {t('extrapolated')}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('source', { elevation })}
      </Text>
    </>
  );
}

export function ClimatePanel({
  placeId,
  initialMonth,
  hasAdvice = true,
}: ClimatePanelProps): ReactElement {
  const { t } = useTranslation('climate');
  const isOffline = useIsOfflineMode();
  const query = useClimateQuery(placeId);

  function renderContent(): ReactElement {
    if (query.data) {
      const climate = hasAdvice ? query.data : { ...query.data, bestMonths: [] };
      return <ClimateContent climate={climate} initialMonth={initialMonth} hasAdvice={hasAdvice} />;
    }
    if (query.isError) {
      const message = t(isOffline ? 'unavailableOffline' : 'loadFailed');
      return <RetryBanner message={message} onRetry={() => void query.refetch()} />;
    }
    return (
      <SkeletonGroup aria-label={t('loading')}>
        <Skeleton height={SKELETON_HEIGHT} />
      </SkeletonGroup>
    );
  }

  return (
    <Card testID="climate-panel" style={styles.card}>
      <Heading level={2}>{t(hasAdvice ? 'title' : 'neutralTitle')}</Heading>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
