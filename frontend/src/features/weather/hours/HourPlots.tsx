import type { WeatherHour } from '@vadrouille/domain/weather/weather-hour';
import type { ReactElement } from 'react';
import { Circle, G, Polyline, Rect } from 'react-native-svg';

import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/useTheme';

import { hasStormRisk, listModelSteps } from './hourGroups';

const PADDING = 4;
const DOT_RADIUS = 2.5;
const BAR_GAP = 1;
const MIN_BAR_HEIGHT = 2;
export const DASH_PATTERN = '4 3';

/** An hour's instant is at the left edge of its column, and its amounts fill the column. */
export interface Frame {
  hours: readonly WeatherHour[];
  columnWidth: number;
  height: number;
}

interface Scale {
  min: number;
  max: number;
}

interface SeriesProps {
  frame: Frame;
  scale: Scale;
  getValue: (hour: WeatherHour) => number;
  color: ColorToken;
}

function projectValue({ height }: Frame, { min, max }: Scale, value: number): number {
  return PADDING + ((max - value) / (max - min)) * (height - 2 * PADDING);
}

/** A solid line has a dot at each value of the model, so the hours between them read as a join. */
export function HourLine({
  frame,
  scale,
  getValue,
  color,
  isDashed = false,
}: SeriesProps & { isDashed?: boolean }): ReactElement {
  const stroke = useTheme().colors[color];
  const points = frame.hours.map((hour, index) => ({
    x: index * frame.columnWidth,
    y: projectValue(frame, scale, getValue(hour)),
    hasDot: !isDashed && !hour.isInterpolated,
  }));
  return (
    <G>
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ')}
        fill="none"
        stroke={stroke}
        strokeWidth={isDashed ? 1.5 : 2}
        strokeLinejoin="round"
        strokeDasharray={isDashed ? DASH_PATTERN : undefined}
      />
      {points.map(
        ({ x, y, hasDot }) =>
          hasDot && <Circle key={x} cx={x} cy={y} r={DOT_RADIUS} fill={stroke} />,
      )}
    </G>
  );
}

/** One bar per step of the model. Snow is hollow, and a storm has the colour of danger. */
export function PrecipitationBars({ frame, max }: { frame: Frame; max: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <G>
      {listModelSteps(frame.hours).map(({ startIndex, endIndex }) => {
        const hour = frame.hours[startIndex]!;
        if (hour.precipitationMm === 0 && !hasStormRisk(hour)) return null;
        const height = Math.max(
          MIN_BAR_HEIGHT,
          (hour.precipitationMm / max) * (frame.height - PADDING),
        );
        const color = hasStormRisk(hour) ? colors.danger : colors.info;
        return (
          <Rect
            key={startIndex}
            x={startIndex * frame.columnWidth + BAR_GAP}
            y={frame.height - height - BAR_GAP}
            width={(endIndex - startIndex) * frame.columnWidth - 2 * BAR_GAP}
            height={height}
            rx={2}
            stroke={color}
            fill={hour.isSnow ? colors.surface : color}
          />
        );
      })}
    </G>
  );
}

/** One bar per hour, from 0 to `scale.max`. */
export function HourBars({ frame, scale, getValue, color }: SeriesProps): ReactElement {
  const fill = useTheme().colors[color];
  return (
    <G>
      {frame.hours.map((hour, index) => {
        const height = (getValue(hour) / scale.max) * frame.height;
        return (
          <Rect
            key={hour.time}
            x={index * frame.columnWidth + BAR_GAP}
            y={frame.height - height}
            width={frame.columnWidth - 2 * BAR_GAP}
            height={height}
            rx={1}
            fill={fill}
          />
        );
      })}
    </G>
  );
}
