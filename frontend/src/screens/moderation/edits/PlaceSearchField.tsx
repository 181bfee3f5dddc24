import { PLACE_ENDPOINTS } from '@vadrouille/domain/api/places';
import type { PlaceReference } from '@vadrouille/domain/contributions/contribution';
import { SEARCH_TEXT_MAX_LENGTH } from '@vadrouille/domain/places/limits';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { useDebouncedInput } from '@/components/ui/useDebouncedInput';
import { formatCommune, formatPlaceLocality } from '@/features/places/placeLocality';
import { useErrorText } from '@/i18n/useErrorText';
import { useApiQuery } from '@/services/api/useApiQuery';
import { CATEGORY_ICONS } from '@/theme/categories';

const RESULT_COUNT = 5;

interface PlaceSearchFieldProps {
  value: PlaceReference;
  error?: string;
  onChange: (place: PlaceReference) => void;
}

export function PlaceSearchField({ value, error, onChange }: PlaceSearchFieldProps): ReactElement {
  const { t } = useTranslation('moderation');
  const { describeError } = useErrorText();
  const [searchText, setSearchText] = useState('');
  const { text, changeText, commitText } = useDebouncedInput(searchText, setSearchText);
  const query = { q: searchText.trim(), limit: RESULT_COUNT };
  const search = useApiQuery(PLACE_ENDPOINTS.searchPlaces, { query, enabled: query.q !== '' });
  const places = search.data?.items ?? [];

  function getFieldError(): string | undefined {
    if (search.error) return describeError(search.error);
    return search.isSuccess && places.length === 0 ? t('edit.noPlace') : error;
  }

  return (
    <>
      <Banner
        icon="place"
        title={t('edit.selectedPlace')}
        message={[value.name, formatCommune(value)].filter(Boolean).join(' · ')}
      />
      <TextField
        label={t('edit.searchPlace')}
        value={text}
        error={getFieldError()}
        maxLength={SEARCH_TEXT_MAX_LENGTH}
        autoCorrect={false}
        onChangeText={changeText}
      />
      {places.length > 0 && (
        <ListGroup>
          {places.map((place) => (
            <ListRow
              key={place.id}
              icon={CATEGORY_ICONS[place.category]}
              label={place.name}
              description={formatPlaceLocality(place)}
              hasChevron={false}
              onPress={() => {
                commitText('');
                onChange(place);
              }}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
