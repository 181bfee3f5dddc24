import { clampValue } from '@vadrouille/domain/math/clamp-value';
import { HOUR_MS } from '@vadrouille/domain/units/durations';
import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import type { ReactElement, ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import type { ColorToken } from '@/theme/colors';
import { spacing } from '@/theme/metrics';
import { useTheme } from '@/theme/useTheme';

import { DASH_PATTERN, type Frame } from './HourPlots';

const NIGHT_OPACITY = 0.18;
const SWATCH = { width: 14, height: 8 };
/** Room for the labels of the vertical scale, and for a dot on the first hour. */
export const SCALE_WIDTH = 54;
export const PLOT_INSET = 4;

interface Reading {
  text: string;
  /** Makes the reading the legend of a line. */
  line?: { color: ColorToken; isDashed?: boolean };
}

export interface HourPanelProps {
  frame: Frame;
  day: WeatherDay;
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** The values of the selected hour. */
  readings: Reading[];
  /** The top of the scale, then its bottom. */
  scaleLabels: string[];
  /** The text alternative of the plot. */
  description: string;
  children: ReactNode;
}

function Swatch({ color, isDashed }: NonNullable<Reading['line']>): ReactElement {
  const y = SWATCH.height / 2;
  return (
    <Svg aria-hidden {...SWATCH}>
      <Line
        x2={SWATCH.width}
        y1={y}
        y2={y}
        stroke={useTheme().colors[color]}
        strokeWidth={2}
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
    </Svg>
  );
}

/** One plot of the day, with the night shaded. A tap or a drag selects an hour. */
export function HourPanel(props: HourPanelProps): ReactElement {
  const { frame, day, selectedIndex, onSelect, readings, scaleLabels, description } = props;
  const { hours, columnWidth, height } = frame;
  const { colors } = useTheme();
  const width = hours.length * columnWidth;
  const projectTime = (time: string): number =>
    clampValue(((Date.parse(time) - Date.parse(hours[0]!.time)) / HOUR_MS) * columnWidth, 0, width);
  const selectAt = ({ nativeEvent }: GestureResponderEvent): void => {
    const index = Math.round((nativeEvent.locationX - PLOT_INSET) / columnWidth);
    onSelect(clampValue(index, 0, hours.length - 1));
  };
  const night = { height, fill: colors.cloud, opacity: NIGHT_OPACITY };
  const cursorX = selectedIndex * columnWidth;

  return (
    <View style={styles.panel}>
      <View style={styles.readings}>
        {readings.map(({ text, line }, index) => (
          <View key={index} style={styles.reading}>
            {line && <Swatch {...line} />}
            <Text variant="caption">{text}</Text>
          </View>
        ))}
      </View>
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={description}
          style={styles.plot}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectAt}
          onResponderMove={selectAt}
        >
          <Svg
            width={width + PLOT_INSET}
            height={height}
            viewBox={`${-PLOT_INSET} 0 ${width + PLOT_INSET} ${height}`}
          >
            {day.sunrise && <Rect {...night} width={projectTime(day.sunrise)} />}
            {day.sunset && <Rect {...night} x={projectTime(day.sunset)} width={width} />}
            <Line x2={width} y1={height} y2={height} stroke={colors.border} strokeWidth={2} />
            {props.children}
            <Line x1={cursorX} x2={cursorX} y2={height} stroke={colors.text} />
          </Svg>
        </View>
        <View aria-hidden style={styles.scale}>
          {scaleLabels.map((label, index) => (
            <Text
              key={index}
              variant="micro"
              color="textSecondary"
              align="right"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {label}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xxs },
  readings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  reading: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  row: { flexDirection: 'row' },
  // The touch position is then relative to this view, and not to a shape in it.
  plot: { flex: 1, pointerEvents: 'box-only' },
  scale: { width: SCALE_WIDTH, justifyContent: 'space-between' },
  label: { fontWeight: '400' },
});
