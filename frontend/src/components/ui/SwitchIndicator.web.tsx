import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii } from '@/theme/metrics';

/** Browsers have no switch, and that of react-native-web nests a second focusable control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 42, padding: 3, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  checkedTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.pill, backgroundColor: colors.onScrim },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
