import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import type { WeatherHour } from '@vadrouille/domain/weather/weather-hour';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useFormatters } from '@/i18n/useFormatters';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { listModelSteps, sumPrecipitationMm } from './hourGroups';
import { HourPanel, PLOT_INSET, SCALE_WIDTH } from './HourPanel';
import { type Frame, HourBars, HourLine, PrecipitationBars } from './HourPlots';

/** The smallest spans of the scales, which keep a calm day from looking dramatic. */
const MIN_SPAN = { temperatureC: 8, precipitationMm: 2, windKmh: 40, uvIndex: 8 };
const HEIGHTS = { temperature: 76, precipitation: 40, wind: 52, cloud: 20, uv: 20 };
const AXIS_INTERVAL_HOURS = 6;
/** The width of the plots until their container is measured. */
const INITIAL_WIDTH = 288;

interface HourChartProps {
  day: WeatherDay;
  /** Must not be empty. */
  hours: readonly WeatherHour[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function TimeAxis({ hours, columnWidth }: Omit<Frame, 'height'>): ReactElement {
  const { colors } = useTheme();
  const formatDate = useDateFormatter();
  return (
    <View aria-hidden style={styles.axis}>
      {hours.map(({ time }, index) => {
        const label = formatDate(time, 'parisTime');
        if (Number.parseInt(label, 10) % AXIS_INTERVAL_HOURS !== 0) return null;
        return (
          <View
            key={time}
            style={[
              styles.tick,
              { borderColor: colors.borderStrong, left: PLOT_INSET + index * columnWidth },
            ]}
          >
            <Text variant="micro" color="textSecondary" maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

export function HourChart({ hours, ...selection }: HourChartProps): ReactElement {
  const { t } = useTranslation('hours');
  const { formatDegrees, formatPercent, formatPrecipitation, formatSpeed, formatTemperature } =
    useFormatters();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const columnWidth = (width - SCALE_WIDTH - PLOT_INSET) / hours.length;
  const createFrame = (height: number): Frame => ({ hours, columnWidth, height });
  const findMax = (getValue: (hour: WeatherHour) => number): number =>
    Math.max(...hours.map(getValue));
  const { selectedIndex } = selection;
  const hour = hours[selectedIndex]!;

  const temperaturesC = hours.flatMap((item) => [item.temperatureC, item.feltTemperatureC]);
  const minC = Math.floor(Math.min(...temperaturesC));
  const maxC = Math.ceil(Math.max(...temperaturesC, minC + MIN_SPAN.temperatureC));
  const temperature = { frame: createFrame(HEIGHTS.temperature), scale: { min: minC, max: maxC } };

  const rainFrame = createFrame(HEIGHTS.precipitation);
  const maxMm = Math.ceil(
    Math.max(
      MIN_SPAN.precipitationMm,
      findMax((item) => item.precipitationMm),
    ),
  );
  const step = listModelSteps(hours).find(({ endIndex }) => endIndex > selectedIndex)!;
  const stepHours = hours.slice(step.startIndex, step.endIndex);
  const amount = formatPrecipitation(sumPrecipitationMm(stepHours));

  const maxGustKmh = findMax((item) => item.gustKmh);
  const maxKmh = Math.ceil(Math.max(MIN_SPAN.windKmh, maxGustKmh) / 10) * 10;
  const wind = { frame: createFrame(HEIGHTS.wind), scale: { min: 0, max: maxKmh } };

  const cloud = { frame: createFrame(HEIGHTS.cloud), scale: { min: 0, max: 1 } };
  const maxUvIndex = findMax((item) => item.uvIndex);
  const uv = {
    frame: createFrame(HEIGHTS.uv),
    scale: { min: 0, max: Math.max(MIN_SPAN.uvIndex, maxUvIndex) },
  };

  return (
    <View
      testID="hour-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <HourPanel
        {...selection}
        frame={temperature.frame}
        readings={[
          {
            text: t('temperature', { value: formatTemperature(hour.temperatureC) }),
            line: { color: 'rating' },
          },
          {
            text: t('felt', { value: formatTemperature(hour.feltTemperatureC) }),
            line: { color: 'textSecondary', isDashed: true },
          },
        ]}
        scaleLabels={[formatDegrees(maxC), formatDegrees(minC)]}
        description={t('plot.temperature', {
          low: formatTemperature(-findMax((item) => -item.temperatureC)),
          high: formatTemperature(findMax((item) => item.temperatureC)),
        })}
      >
        <HourLine
          isDashed
          {...temperature}
          color="textSecondary"
          getValue={(item) => item.feltTemperatureC}
        />
        <HourLine {...temperature} color="rating" getValue={(item) => item.temperatureC} />
      </HourPanel>
      <TimeAxis hours={hours} columnWidth={columnWidth} />
      <HourPanel
        {...selection}
        frame={rainFrame}
        readings={[
          { text: t(hour.isSnow ? 'snow' : 'rain', { amount, hourCount: stepHours.length }) },
        ]}
        scaleLabels={[t('perHour', { amount: formatPrecipitation(maxMm) })]}
        description={t('plot.precipitation', {
          total: formatPrecipitation(sumPrecipitationMm(hours)),
        })}
      >
        <PrecipitationBars frame={rainFrame} max={maxMm} />
      </HourPanel>
      <HourPanel
        {...selection}
        frame={wind.frame}
        readings={[
          { text: t('wind', { value: formatSpeed(hour.windKmh) }), line: { color: 'primary' } },
          {
            text: t('gusts', { value: formatSpeed(hour.gustKmh) }),
            line: { color: 'primary', isDashed: true },
          },
        ]}
        scaleLabels={[formatSpeed(maxKmh)]}
        description={t('plot.wind', {
          wind: formatSpeed(findMax((item) => item.windKmh)),
          gusts: formatSpeed(maxGustKmh),
        })}
      >
        <HourLine isDashed {...wind} color="primary" getValue={(item) => item.gustKmh} />
        <HourLine {...wind} color="primary" getValue={(item) => item.windKmh} />
      </HourPanel>
      {hour.cloudCover !== null && (
        <HourPanel
          {...selection}
          frame={cloud.frame}
          readings={[{ text: t('cloud', { value: formatPercent(hour.cloudCover * 100) }) }]}
          scaleLabels={[formatPercent(100)]}
          description={t('plot.cloud', {
            value: formatPercent(findMax((item) => item.cloudCover ?? 0) * 100),
          })}
        >
          <HourBars {...cloud} color="cloud" getValue={(item) => item.cloudCover ?? 0} />
        </HourPanel>
      )}
      <HourPanel
        {...selection}
        frame={uv.frame}
        readings={[{ text: t('uv', { value: hour.uvIndex }) }]}
        scaleLabels={[String(uv.scale.max)]}
        description={t('plot.uv', { value: maxUvIndex })}
      >
        <HourBars {...uv} color="accent" getValue={(item) => item.uvIndex} />
      </HourPanel>
      <TimeAxis hours={hours} columnWidth={columnWidth} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.sm },
  axis: { height: spacing.lg, marginTop: -spacing.sm },
  tick: { position: 'absolute', paddingLeft: spacing.xxs, borderLeftWidth: 1 },
});
