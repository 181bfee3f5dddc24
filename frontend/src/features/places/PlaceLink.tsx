import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { MIN_TOUCH_TARGET, spacing } from '@/theme/metrics';

import { openPlace } from './placeNavigation';
import { formatCommune } from './placeLocality';

/** Heads the card of a contribution that is listed away from its place. */
export function PlaceLink({ place }: { place: PlaceReference }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <PressableScale style={styles.link} onPress={() => openPlace(place.id)}>
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {place.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[t(`category.${place.category}`), formatCommune(place)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Icon name="chevron-right" color="textSecondary" />
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  link: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginBottom: spacing.xs,
    paddingBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1 },
}));
