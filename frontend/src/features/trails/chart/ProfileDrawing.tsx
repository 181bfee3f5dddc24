import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { SLOPE_COLORS } from '@/theme/slopeColors';
import { useTheme } from '@/theme/useTheme';

import { buildPlotPaths, type Plot, PLOT_HEIGHT } from './plotGeometry';

const LINE_WIDTH = 2;
/** Exceeds the plot, so that a line on its top or bottom edge is not clipped. */
const CANVAS_HEIGHT = PLOT_HEIGHT + 2 * LINE_WIDTH;

export const ProfileDrawing = memo(function ProfileDrawing({ plot }: { plot: Plot }): ReactElement {
  const { colors, scheme } = useTheme();
  const { linePath, areaPaths } = buildPlotPaths(plot);
  return (
    <View style={styles.canvas}>
      <Svg
        width={plot.width}
        height={CANVAS_HEIGHT}
        viewBox={`0 ${-LINE_WIDTH} ${plot.width} ${CANVAS_HEIGHT}`}
      >
        {areaPaths.map(
          (path, index) =>
            path !== '' && <Path key={index} d={path} fill={SLOPE_COLORS[scheme][index]} />,
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={LINE_WIDTH}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ canvas: { position: 'absolute', top: -LINE_WIDTH, left: 0 } });
