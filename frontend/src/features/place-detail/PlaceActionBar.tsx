import type { PlaceSummary } from '@vadrouille/domain/places/place';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { spacing } from '@/theme/metrics';

import type { PlaceAction } from './placeAction';
import { usePlanAction } from './usePlanAction';

export function PlaceActionBar({ place }: { place: PlaceSummary }): ReactElement {
  const styles = useStyles();
  // The first action is the primary one.
  const actions: PlaceAction[] = [usePlanAction(place)];

  return (
    <SafeAreaView edges={{ bottom: 'maximum' }} style={styles.bar}>
      {actions.map(({ id, ...action }, index) => (
        <Button
          key={id}
          {...action}
          variant={index === 0 ? 'primary' : 'secondary'}
          style={styles.action}
        />
      ))}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  action: { flex: 1 },
}));
