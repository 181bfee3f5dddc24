import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { HorizontalRow } from '@/components/ui/HorizontalRow';
import { IconButton } from '@/components/ui/IconButton';
import { showRemovalToast } from '@/services/toasts';
import { spacing } from '@/theme/metrics';

import { clearRecentSearches, type RecentSearch, useRecentSearches } from './recentSearchesStore';

interface RecentSearchesProps {
  onSelect: (search: RecentSearch) => void;
}

export function RecentSearches({ onSelect }: RecentSearchesProps): ReactElement | null {
  const { t } = useTranslation('search');
  const searches = useRecentSearches();
  if (searches.length === 0) return null;
  return (
    <View style={styles.row}>
      <HorizontalRow label={t('recent')}>
        {searches.map((search) => (
          <Chip
            key={search.text}
            icon="history"
            label={search.text}
            aria-label={t('recentItem', { text: search.text })}
            onPress={() => onSelect(search)}
          />
        ))}
      </HorizontalRow>
      <IconButton
        icon="delete-outline"
        color="textSecondary"
        label={t('clearRecent')}
        onPress={() => showRemovalToast(t('recentCleared'), clearRecentSearches())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginTop: spacing.sm, paddingRight: spacing.sm },
});
