import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { checklistsStore } from '@/features/checklists/checklistsStore';
import { ProfileStatistic } from '@/features/explorers/ProfileStatistic';
import { favoritesStore } from '@/features/places/favoritesStore';

export function PlanStatistics(): ReactElement {
  const { t } = useTranslation('profile');
  const checklistCount = checklistsStore.useStore(({ checklists }) => checklists.length);
  const favoriteCount = favoritesStore.useStore(({ places }) => places.length);
  return (
    <>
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
    </>
  );
}
