import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgedIconButton } from '@/components/ui/BadgedIconButton';

import { countSheetFilters } from './resolveSearch';
import { useResolvedSearch } from './useResolvedSearch';

/** Opens the filter sheet. Its badge counts the sheet's filters that apply. */
export function FilterButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('filters');
  const filterCount = countSheetFilters(useResolvedSearch());
  return (
    <BadgedIconButton
      icon="tune"
      color="primary"
      count={filterCount}
      label={filterCount > 0 ? t('titleWithCount', { count: filterCount }) : t('title')}
      onPress={onPress}
    />
  );
}
