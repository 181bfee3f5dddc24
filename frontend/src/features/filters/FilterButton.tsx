import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { countSheetFilters } from './resolveSearch';
import { useResolvedSearch } from './useResolvedSearch';

/** Opens the filter sheet. Its badge counts the sheet's filters that apply. */
export function FilterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('filters');
  const styles = useStyles();
  const filterCount = countSheetFilters(useResolvedSearch());
  return (
    <View>
      <IconButton
        icon="tune"
        color="primary"
        label={filterCount > 0 ? t('titleWithCount', { count: filterCount }) : t('title')}
        onPress={onPress}
      />
      {filterCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="micro" color="onAccent" align="center">
            {filterCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    right: spacing.xxs,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
