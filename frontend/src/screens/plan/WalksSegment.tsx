import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { WalkCard } from '@/features/walks/WalkCard';
import { useWalks, walksStore } from '@/services/walks/walksStore';
import { spacing } from '@/theme/metrics';

import { NewWalkButton } from './NewWalkButton';
import { SavedList } from './SavedList';

export function WalksSegment(): ReactElement {
  const { t } = useTranslation('walks');
  const walks = useWalks();
  const isHydrated = walksStore.useIsHydrated();
  return (
    <SavedList
      items={walks}
      isHydrated={isHydrated}
      renderItem={({ item }) => <WalkCard walk={item} />}
      emptyState={{ icon: 'hiking', title: t('empty.title'), message: t('empty.message') }}
      header={
        <View style={styles.header}>
          <NewWalkButton />
          {walks.some(({ origin }) => origin === 'recorded') && (
            <ListGroup>
              <ListRow
                icon="history"
                label={t('history')}
                onPress={() => router.push('/walk-history')}
              />
            </ListGroup>
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
