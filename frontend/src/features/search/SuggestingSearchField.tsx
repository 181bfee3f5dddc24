import { type Href, router, useFocusEffect } from 'expo-router';
import {
  type ComponentProps,
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';

import { RecentSearches } from './RecentSearches';
import { type RecentSearch, saveRecentSearch } from './recentSearchesStore';
import { SuggestionRow } from './SuggestionRow';
import { type SuggestionSources, useSuggestions } from './useSuggestions';

type SuggestingSearchFieldProps = ComponentProps<typeof SearchField> & SuggestionSources;

/** A search field, above its suggestions while it has text, or else the recent searches. */
export function SuggestingSearchField({
  places,
  readingParts,
  ...fieldProps
}: SuggestingSearchFieldProps): ReactElement {
  const { value: text, onSearch } = fieldProps;
  const suggestions = useSuggestions(text, { places, readingParts });
  // A blur does not reset it, since a keyboard must be able to move on to the recent searches.
  const [wasFocused, setWasFocused] = useState(false);

  // Leaving the screen, as by opening a result, shows that the text was a finished search.
  const unsavedTextRef = useRef('');
  const hasResults = places.length > 0;
  useEffect(() => {
    unsavedTextRef.current = hasResults ? text : '';
  }, [text, hasResults]);
  useFocusEffect(
    useCallback(
      () => (): void => {
        saveRecentSearch({ text: unsavedTextRef.current });
        unsavedTextRef.current = '';
        setWasFocused(false);
      },
      [],
    ),
  );

  function openSearch(search: RecentSearch): void {
    Keyboard.dismiss();
    unsavedTextRef.current = '';
    saveRecentSearch(search);
    if (search.path) router.push(search.path as Href);
    else onSearch(search.text);
  }

  return (
    <>
      <SearchField
        {...fieldProps}
        onFocus={() => setWasFocused(true)}
        onSubmit={(submittedText) => saveRecentSearch({ text: submittedText })}
      />
      <SuggestionRow
        suggestions={suggestions}
        onSelect={({ name, path }) => openSearch({ text: name, path })}
      />
      {wasFocused && text === '' && <RecentSearches onSelect={openSearch} />}
    </>
  );
}
