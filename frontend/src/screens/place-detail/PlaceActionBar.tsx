import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import type { PlaceAction } from '@/features/places/placeAction';
import { contentColumn, MIN_TOUCH_TARGET, radii, spacing } from '@/theme/metrics';

import { usePlaceActions } from './usePlaceActions';

/** Secondary actions wrap to their own row, above the primary ones, when the bar is too narrow. */
export function ActionButtons({
  primary,
  secondary,
}: Record<'primary' | 'secondary', PlaceAction[]>): ReactElement {
  return (
    <>
      <View style={styles.actions}>
        <View style={styles.primaryActions}>
          {primary.map(({ id, label, icon, onPress }, index) => (
            <Button
              key={id}
              variant={index === 0 ? 'primary' : 'accent'}
              label={label}
              icon={icon}
              style={styles.primaryAction}
              onPress={onPress}
            />
          ))}
        </View>
        <View style={styles.secondaryActions}>
          {secondary.map(({ id, label, icon, onPress }) => (
            <PressableScale
              key={id}
              aria-label={label}
              style={styles.secondaryAction}
              onPress={() => onPress()}
            >
              <Icon name={icon} size={22} color="primary" />
              <Text variant="micro" color="primary" align="center" style={styles.secondaryLabel}>
                {label}
              </Text>
            </PressableScale>
          ))}
        </View>
      </View>
      {[...primary, ...secondary].map(({ id, overlay }) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </>
  );
}

export function PlaceActionBar({ place }: { place: PlaceSummary }): ReactElement {
  return (
    <ActionBar>
      <View style={styles.column}>
        <ActionButtons {...usePlaceActions(place)} />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  column: { ...contentColumn, paddingHorizontal: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: spacing.sm },
  primaryActions: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  primaryAction: { flexGrow: 1, paddingHorizontal: spacing.sm },
  secondaryActions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  secondaryAction: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    borderRadius: radii.sm,
  },
  secondaryLabel: { fontWeight: '500' },
});
