import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

/** Points that the parent must leave free above the plot. */
export const READOUT_HEIGHT = 48;
/** Points by which the readout may extend over the elevation axis. */
const AXIS_OVERLAP = 44;

interface CursorReadoutProps {
  /** The cursor's position as a share of the plot's width. Null shows a hint instead of `text`. */
  ratio: number | null;
  text: string;
}

export function CursorReadout({ ratio, text }: CursorReadoutProps): ReactElement {
  const { t } = useTranslation('trails');
  const styles = useStyles();
  if (ratio === null) {
    return (
      <View aria-hidden style={[styles.row, styles.hintRow]}>
        <Icon name="swipe" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {t('chart.hint')}
        </Text>
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.row}>
      <View style={[styles.leadingSpacer, { flexGrow: ratio }]} />
      <View style={styles.tooltip}>
        <Text variant="micro" color="onInverseSurface" style={styles.figures}>
          {text}
        </Text>
      </View>
      <View style={{ flexGrow: 1 - ratio }} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    position: 'absolute',
    top: -READOUT_HEIGHT,
    right: 0,
    left: -AXIS_OVERLAP,
    height: READOUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hintRow: { justifyContent: 'center', gap: spacing.sm },
  hint: { flexShrink: 1 },
  leadingSpacer: { flexBasis: AXIS_OVERLAP, flexShrink: 1 },
  tooltip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.inverseSurface,
  },
  figures: { fontVariant: ['tabular-nums'] },
}));
