import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { checklistsStore } from '@/features/checklists/checklistsStore';
import { favoritesStore } from '@/features/favorites/favoritesStore';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { radii, spacing } from '@/theme/metrics';

import { ProfileStatistic } from './ProfileStatistic';

export function VisitorCard(): ReactElement {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const checklistCount = checklistsStore.useStore(({ checklists }) => checklists.length);
  const favoriteCount = favoritesStore.useStore(({ places }) => places.length);
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Icon name="hiking" size={32} color="primary" />
        </View>
        <View style={styles.texts}>
          <Text variant="subtitle">{t('visitor.name')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('visitor.description')}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <ProfileStatistic
          count={checklistCount}
          label={t('visitor.checklists', { count: checklistCount })}
          onPress={() => router.navigate('/plan?segment=checklists')}
        />
        <ProfileStatistic
          count={favoriteCount}
          label={t('visitor.favorites', { count: favoriteCount })}
          onPress={() => router.navigate('/plan?segment=favorites')}
        />
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  avatar: {
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryContainer,
  },
  texts: { flex: 1 },
}));
