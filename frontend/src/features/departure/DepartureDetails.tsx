import {
  HAZARDS,
  listPassages,
  type Passage,
  START_STEP_MS,
} from '@vadrouille/domain/departure/plan-departure';
import { MINUTE_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { ChartMarker } from '@/features/trails/chart/ChartMarker';
import { ElevationChart } from '@/features/trails/chart/ElevationChart';
import { findMaxSnowDepthCm } from '@/features/weather/hours/hourGroups';
import { SavedForecastBanner } from '@/features/weather/hours/SavedForecastBanner';
import { TimeStepper } from '@/features/weather/hours/TimeStepper';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { PassageIcon, PassageList, selectShownPassages } from './PassageList';
import { useAdviceText } from './useAdviceText';
import type { DeparturePlan } from './useDeparturePlan';

const OUTCOME_PRECISION_MS = 10 * MINUTE_MS;
const MIN_NOTED_SNOW_DEPTH_CM = 5;

/** Says what the chosen start meets: its worst hazard, else darkness. */
function Outcome({
  passages,
  isRuledOut,
}: {
  passages: readonly Passage[];
  isRuledOut: boolean;
}): ReactElement | null {
  const { t } = useTranslation('departure');
  const { formatTrackDistance } = useFormatters();
  const formatDate = useDateFormatter();
  const [worst] = HAZARDS.flatMap(
    (hazard) => passages.find((item) => item.hazard === hazard) ?? [],
  );
  if (worst?.hazard) {
    const message = t(worst.distanceM > 0 ? 'outcome.hazard' : 'outcome.hazardAtStart', {
      hazard: t(`hazard.${worst.hazard}`),
      time: formatDate(worst.timeMs - (worst.timeMs % OUTCOME_PRECISION_MS), 'parisTime'),
      distance: formatTrackDistance(worst.distanceM / 1000),
    });
    return <Banner tone={worst.hazard === 'storm' ? 'danger' : 'warning'} message={message} />;
  }
  if (passages.some(({ isDark }) => isDark)) {
    return <Banner tone="warning" icon="bedtime" message={t('outcome.dark')} />;
  }
  if (isRuledOut || passages.some(({ weather }) => !weather)) return null;
  return <Banner message={t('outcome.calm')} />;
}

function useNotes({ trail, trailHours, hasForecast }: DeparturePlan): string {
  const { t } = useTranslation('departure');
  const formatDate = useDateFormatter();
  const { forecast, points } = trailHours;
  const stepHours = Math.max(...points.flatMap(({ hours }) => hours.map((hour) => hour.stepHours)));
  const notes = [
    t('notes.margin'),
    trail.profile.length === 0 && t('notes.noProfile'),
    !hasForecast && t('notes.noForecast'),
    stepHours > 1 && t('notes.steps', { stepHours }),
    forecast &&
      t(forecast.isDemo ? 'notes.demo' : 'notes.source', {
        publishers: forecast.publishers.join(', '),
        time: formatDate(forecast.updatedAt, 'deviceDateTime'),
      }),
  ];
  return `${notes.filter(Boolean).join('. ')}.`;
}

/** The advice of one day, and the weather along the trail for a start that can be moved. */
export function DepartureDetails({ plan }: { plan: DeparturePlan }): ReactElement {
  const { t } = useTranslation('departure');
  const formatDate = useDateFormatter();
  const styles = useStyles();
  const { trail, trailHours, walk, advice, assessment } = plan;
  const [chosenStartMs, setStartMs] = useState<number>();
  const startMs = chosenStartMs ?? advice.suggestedMs;
  const passages = listPassages(walk, startMs, advice);
  const shownPassages = selectShownPassages(passages);
  const hasProfile = trail.profile.length > 0;
  const dayStartMs = getParisDayStart(trailHours.date).getTime();
  const dayEndMs = getParisDayStart(addDays(trailHours.date, 1)).getTime();

  return (
    <>
      <SavedForecastBanner savedAt={trailHours.savedAt} />
      <Text variant="bodyStrong">{useAdviceText(plan)}</Text>
      <TimeStepper
        title={t('start', { time: formatDate(startMs, 'parisTime') })}
        caption={t(trail.isDurationPublished ? 'finish' : 'finishWithoutBreaks', {
          time: formatDate(passages.at(-1)!.timeMs, 'parisTime'),
        })}
        earlier={{ label: t('earlier'), isDisabled: startMs <= dayStartMs }}
        later={{ label: t('later'), isDisabled: startMs + START_STEP_MS >= dayEndMs }}
        onStep={(direction) => setStartMs(startMs + direction * START_STEP_MS)}
      />
      {hasProfile && (
        <View style={styles.chart}>
          <ElevationChart
            profile={trail.profile}
            renderOverlay={(plot) =>
              shownPassages.map(
                (passage, index) =>
                  passage.weather && (
                    <ChartMarker key={index} plot={plot} distanceM={passage.distanceM}>
                      <View style={styles.marker}>
                        <PassageIcon {...passage} />
                      </View>
                    </ChartMarker>
                  ),
              )
            }
          />
        </View>
      )}
      <PassageList passages={shownPassages} hasProfile={hasProfile} />
      <Outcome passages={passages} isRuledOut={assessment.verdict === 'avoid'} />
      {trailHours.points.some(
        ({ hours }) => findMaxSnowDepthCm(hours) >= MIN_NOTED_SNOW_DEPTH_CM,
      ) && <Banner icon="ac-unit" message={t('snowOnGround')} />}
      <Text variant="caption" color="textSecondary">
        {useNotes(plan)}
      </Text>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { paddingTop: spacing.sm, paddingRight: spacing.sm },
  marker: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
