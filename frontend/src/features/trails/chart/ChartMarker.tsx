import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Plot, projectPoint } from './plotGeometry';
import { sampleProfile } from './sampleProfile';

const MAX_SIZE = 32;

interface ChartMarkerProps {
  plot: Plot;
  distanceM: number;
  children: ReactNode;
}

/** Centers `children` on the line of the chart, at `distanceM` from the start. */
export function ChartMarker({ plot, distanceM, children }: ChartMarkerProps): ReactElement {
  const { x, y } = projectPoint(plot, sampleProfile(plot.profile, distanceM));
  return (
    <View style={[styles.marker, { left: x - MAX_SIZE / 2, top: y - MAX_SIZE / 2 }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    width: MAX_SIZE,
    height: MAX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
