import type { WeatherDay } from '@vadrouille/domain/weather/weather';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';
import { TEMPERATURE_GRADIENT } from '@/theme/weatherColors';

const BAR_HEIGHT = 6;

export type TemperatureRange = Pick<WeatherDay, 'minTemperatureC' | 'maxTemperatureC'>;

interface TemperatureBarProps {
  day: TemperatureRange;
  week: TemperatureRange;
}

/** At least 1, so that a constant temperature still has a visible segment. */
function getSpanC({ minTemperatureC, maxTemperatureC }: TemperatureRange): number {
  return Math.max(maxTemperatureC - minTemperatureC, 1);
}

function formatPercent(value: number, total: number): `${number}%` {
  return `${(100 * value) / total}%`;
}

/** The gradient spans the week, and the day's segment clips it. */
export function TemperatureBar({ day, week }: TemperatureBarProps): ReactElement {
  const styles = useStyles();
  const offsetC = day.minTemperatureC - week.minTemperatureC;
  const daySpanC = getSpanC(day);
  const weekSpanC = getSpanC(week);
  const segmentBounds = {
    left: formatPercent(offsetC, weekSpanC),
    width: formatPercent(daySpanC, weekSpanC),
  };
  const gradientBounds = {
    left: formatPercent(-offsetC, daySpanC),
    width: formatPercent(weekSpanC, daySpanC),
  };
  return (
    <View style={styles.track}>
      <View style={[styles.layer, segmentBounds]}>
        <LinearGradient
          colors={TEMPERATURE_GRADIENT}
          start={[0, 0]}
          end={[1, 0]}
          style={[styles.layer, gradientBounds]}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { flex: 1, height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.border },
  layer: { position: 'absolute', height: BAR_HEIGHT, overflow: 'hidden', borderRadius: radii.pill },
}));
