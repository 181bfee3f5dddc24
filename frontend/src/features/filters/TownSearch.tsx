import type { Town } from '@vadrouille/domain/towns/town';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';

import { useTownSearch } from './useTownSearch';

export function TownSearch({ onSelect }: { onSelect: (town: Town) => void }): ReactElement {
  const { t } = useTranslation('filters');
  const [text, setText] = useState('');
  const trimmedText = text.trim();
  const { data, error, isFetching, refetch } = useTownSearch(trimmedText);

  function renderResults(): ReactNode {
    if (trimmedText === '') return <Text color="textSecondary">{t('town.hint')}</Text>;
    if (!data) return error && <ErrorState error={error} onRetry={() => void refetch()} />;
    if (data.items.length === 0) return <Text color="textSecondary">{t('town.empty')}</Text>;
    return (
      <ListGroup>
        {data.items.map((town) => (
          <ListRow
            key={town.id}
            icon="location-city"
            label={town.name}
            description={town.department ?? undefined}
            hasChevron={false}
            onPress={() => onSelect(town)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <>
      <SearchField
        autoFocus
        label={t('town.label')}
        placeholder={t('town.label')}
        value={text}
        onSearch={setText}
        isLoading={isFetching}
      />
      {renderResults()}
    </>
  );
}
