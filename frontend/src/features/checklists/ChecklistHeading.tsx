import type { Checklist } from '@vadrouille/domain/checklists/checklist';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { openPlace } from '@/features/places/placeNavigation';
import { PlaceThumbnail, THUMBNAIL_STYLE } from '@/features/places/PlaceThumbnail';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

interface ChecklistHeadingProps {
  checklist: Checklist;
  subtitle: string;
}

/** The picture and title of a checklist, which link to its place when it has one. */
export function ChecklistHeading({ checklist, subtitle }: ChecklistHeadingProps): ReactElement {
  const { t } = useTranslation('checklists');
  const styles = useStyles();
  const { place, title } = checklist;
  const titles = (
    <View style={styles.titles}>
      <Text variant="subtitle" numberOfLines={3}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {subtitle}
      </Text>
    </View>
  );

  if (!place) {
    return (
      <View style={styles.row}>
        <View style={[THUMBNAIL_STYLE, styles.iconTile]}>
          <Icon name="backpack" size={26} color="primary" />
        </View>
        {titles}
      </View>
    );
  }
  return (
    <PressableScale
      role="link"
      accessibilityHint={t('openPlace', { name: place.name })}
      style={styles.row}
      onPress={() => openPlace(place.id)}
    >
      <PlaceThumbnail place={place} />
      {titles}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderRadius: radii.md,
  },
  titles: { flex: 1, gap: spacing.xxs },
  iconTile: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
}));
