import { getClockTimeMs, getDaylight } from '@vadrouille/domain/conditions/visit-times';
import type { Coordinates } from '@vadrouille/domain/geo/coordinates';
import type { TideExtreme, TideReport } from '@vadrouille/domain/tides/tide';
import { MINUTE_MS } from '@vadrouille/domain/units/durations';
import { addDays, getParisDayStart } from '@vadrouille/domain/weather/paris-days';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/i18n/useDateFormatter';
import { useNowMs } from '@/services/useNowMs';
import { radii, spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { useTideText } from './useTideText';

const HEIGHT = 128;
const MARGIN = 14;
const TICK_HOURS = [6, 12, 18];

interface TideChartProps {
  position: Coordinates;
  date: string;
  curve: TideReport['curve'];
  /** Those of `date`. */
  extremes: readonly TideExtreme[];
}

/** Draws the water level of `date`, with the night shaded. The days of one curve share a scale. */
export function TideChart({ position, date, curve, extremes }: TideChartProps): ReactElement {
  const { t } = useTranslation('tides');
  const { colors } = useTheme();
  const { describeExtremes } = useTideText();
  const formatDate = useDateFormatter();
  const nowMs = useNowMs();
  const [width, setWidth] = useState(0);

  const startMs = getParisDayStart(date).getTime();
  const endMs = getParisDayStart(addDays(date, 1)).getTime();
  const [minM, maxM] = [Math.min(...curve.heightsM), Math.max(...curve.heightsM)];
  const getX = (timeMs: number): number => (width * (timeMs - startMs)) / (endMs - startMs);
  const getY = (heightM: number): number =>
    MARGIN + ((HEIGHT - 2 * MARGIN) * (maxM - heightM)) / (maxM - minM);
  const line = curve.heightsM
    .map((heightM, index) => ({
      timeMs: Date.parse(curve.startTime) + index * curve.stepMin * MINUTE_MS,
      heightM,
    }))
    .filter(({ timeMs }) => timeMs >= startMs && timeMs <= endMs)
    .map(({ timeMs, heightM }) => `${getX(timeMs).toFixed(1)},${getY(heightM).toFixed(1)}`)
    .join('L');
  const daylight = getDaylight({ place: position, date });
  const ticksMs = TICK_HOURS.map((hour) => getClockTimeMs(date, hour * 60));
  const renderRule = (timeMs: number, stroke: string, strokeWidth: number): ReactElement => (
    <Line
      key={timeMs}
      x1={getX(timeMs)}
      x2={getX(timeMs)}
      y2={HEIGHT}
      {...{ stroke, strokeWidth }}
    />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart', { extremes: describeExtremes(extremes, date) })}
    >
      <View
        style={[styles.plot, { borderColor: colors.border }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && line !== '' && (
          <Svg width={width} height={HEIGHT}>
            <Path d={`M${line}V${HEIGHT}H0Z`} fill={colors.info} fillOpacity={0.2} />
            <Rect
              width={getX(daylight.startMs)}
              height={HEIGHT}
              fill={colors.backdrop}
              opacity={0.2}
            />
            <Rect
              x={getX(daylight.endMs)}
              width={width}
              height={HEIGHT}
              fill={colors.backdrop}
              opacity={0.2}
            />
            {ticksMs.map((timeMs) => renderRule(timeMs, colors.border, 1))}
            <Path d={`M${line}`} fill="none" stroke={colors.info} strokeWidth={2.5} />
            {nowMs > startMs && nowMs < endMs && renderRule(nowMs, colors.accentText, 2)}
            {extremes.map(({ time, heightM }) => (
              <Circle
                key={time}
                cx={getX(Date.parse(time))}
                cy={getY(heightM)}
                r={4}
                fill={colors.surface}
                stroke={colors.info}
                strokeWidth={2}
              />
            ))}
          </Svg>
        )}
      </View>
      <View style={styles.axis}>
        {ticksMs.map((timeMs) => (
          <Text key={timeMs} variant="caption" color="textSecondary" style={styles.tick}>
            {formatDate(timeMs, 'parisTime')}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: {
    height: HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: StyleSheet.hairlineWidth,
  },
  axis: { flexDirection: 'row', paddingHorizontal: '12.5%', paddingTop: spacing.xs },
  tick: { flex: 1, textAlign: 'center' },
});
