import type { ElevationProfile } from '@vadrouille/domain/trails/elevation-profile';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';
import { typography } from '@/theme/typography';

import { computeElevationRange, listAxisTicksM } from './elevationAxis';
import { type Plot, PLOT_HEIGHT } from './plotGeometry';
import { ProfileDrawing } from './ProfileDrawing';
import { sampleProfile } from './sampleProfile';

interface ElevationChartProps {
  /** Must not be empty. */
  profile: ElevationProfile;
  /** Returns views that are positioned over the plot, such as `ChartMarker`. */
  renderOverlay: (plot: Plot) => ReactNode;
}

export function ElevationChart({ profile, renderOverlay }: ElevationChartProps): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  const { formatElevation, formatTrackDistance } = useFormatters();
  const { units } = usePreferences();
  const labelHeight = typography.micro.lineHeight * useWindowDimensions().fontScale;
  const [width, setWidth] = useState(0);

  const { distanceM: lengthM, elevationM: endElevationM } = sampleProfile(profile, Infinity);
  const range = useMemo(() => computeElevationRange(profile), [profile]);
  const ticksM = listAxisTicksM(range, units);
  const [minM, maxM] = [Math.min(...ticksM), Math.max(...ticksM)];
  const plot = useMemo(
    () => ({ profile, lengthM, width, minM, maxM }),
    [profile, lengthM, width, minM, maxM],
  );
  const description = t('chart.description', {
    distance: formatTrackDistance(lengthM / 1000),
    start: formatElevation(sampleProfile(profile, 0).elevationM),
    end: formatElevation(endElevationM),
    lowest: formatElevation(range.minM),
    highest: formatElevation(range.maxM),
  });

  function renderLabel(label: string, index: number): ReactElement {
    return (
      <Text key={index} variant="micro" color="textSecondary" style={styles.label}>
        {label}
      </Text>
    );
  }

  return (
    <View style={styles.chart}>
      <View
        aria-hidden
        style={[styles.yAxis, { height: PLOT_HEIGHT + labelHeight, marginTop: -labelHeight / 2 }]}
      >
        {ticksM.map(formatElevation).map(renderLabel)}
      </View>
      <View style={styles.body}>
        <View
          testID="elevation-plot"
          style={styles.plot}
          // A screen that another one covers reports a width of 0 on the web.
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        >
          <View accessible role="img" aria-label={description} style={styles.grid}>
            {ticksM.map((tickM) => (
              <View key={tickM} style={styles.gridLine} />
            ))}
            {width > 0 && <ProfileDrawing plot={plot} />}
          </View>
          {width > 0 && renderOverlay(plot)}
        </View>
        <View aria-hidden style={styles.xAxis}>
          {[0, 0.5, 1]
            .map((ratio) => formatTrackDistance((ratio * lengthM) / 1000))
            .map(renderLabel)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', gap: spacing.sm },
  yAxis: {
    flexDirection: 'column-reverse',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  xAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  label: { fontWeight: '400' },
  body: { flex: 1, gap: spacing.xs },
  plot: { height: PLOT_HEIGHT },
  grid: { flex: 1, justifyContent: 'space-between' },
  gridLine: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
