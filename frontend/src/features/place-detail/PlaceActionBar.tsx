import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { contentColumn, MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { usePlaceActions } from './usePlaceActions';

/** Secondary actions wrap to their own row, above the primary one, when the bar is too narrow. */
export function PlaceActionBar({ place }: { place: PlaceSummary }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const actions = usePlaceActions(place);
  const [primaryAction, ...secondaryActions] = actions;

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.actions}>
        <Button
          label={primaryAction.label}
          icon={primaryAction.icon}
          style={styles.primaryAction}
          onPress={primaryAction.onPress}
        />
        {secondaryActions.length > 0 && (
          <View style={styles.secondaryActions}>
            {secondaryActions.map(({ id, label, icon, onPress }) => (
              <PressableScale
                key={id}
                aria-label={label}
                style={styles.secondaryAction}
                onPress={() => onPress()}
              >
                <Icon name={icon} size={22} color="primary" />
                <Text variant="micro" color="primary" align="center">
                  {label}
                </Text>
              </PressableScale>
            ))}
          </View>
        )}
      </View>
      {actions.map(({ id, overlay }) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  actions: {
    ...contentColumn,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  primaryAction: { flexGrow: 3, flexShrink: 1 },
  secondaryActions: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: spacing.xs },
  secondaryAction: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
}));
