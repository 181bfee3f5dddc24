import { keepPreviousData } from '@tanstack/react-query';
import { AREA_SEARCH_ENDPOINTS } from '@vadrouille/domain/api/area-search';
import { type AreaReference, getAreaPath } from '@vadrouille/domain/areas/area-reference';
import type { PlaceSummary } from '@vadrouille/domain/places/place';
import { findNameMatch } from '@vadrouille/domain/search/find-name-match';
import { normalizeSearchText } from '@vadrouille/domain/search/normalize-search-text';
import type { ReadingPart } from '@vadrouille/domain/search/query-reading';
import { useTranslation } from 'react-i18next';

import { AREA_ICONS } from '@/features/areas/areaIcons';
import { useLocale } from '@/i18n/useLocale';
import { useApiQuery } from '@/services/api/useApiQuery';
import { CATEGORY_ICONS } from '@/theme/categories';
import type { IconName } from '@/theme/icons';

const MIN_TEXT_LENGTH = 2;
const PLACE_SUGGESTION_COUNT = 3;

export interface Suggestion {
  path: string;
  name: string;
  description: string;
  icon: IconName;
  /** True for the area or town that the whole text names. */
  isNamed?: boolean;
}

export interface SuggestionSources {
  /** The current results. Those whose name is being typed are suggested. */
  places: readonly PlaceSummary[];
  readingParts: readonly ReadingPart[];
}

/** Returns the page of a question that only says where: "que faire à Annecy". */
function findReadingPath([part, ...otherParts]: readonly ReadingPart[]): string | undefined {
  if (!part || otherParts.length > 0) return undefined;
  if (part.townId !== undefined) return getAreaPath({ kind: 'town', id: String(part.townId) });
  return part.areaId && getAreaPath({ kind: 'region', id: part.areaId });
}

export function useSuggestions(
  text: string,
  { places, readingParts }: SuggestionSources,
): Suggestion[] {
  const { t } = useTranslation(['search', 'common']);
  const locale = useLocale();
  const normalizedText = normalizeSearchText(text);
  const isEnabled = normalizedText.length >= MIN_TEXT_LENGTH;
  const { data } = useApiQuery(AREA_SEARCH_ENDPOINTS.suggestAreas, {
    query: { q: text.trim() },
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    retry: false,
  });
  if (!isEnabled) return [];

  const isNamedArea = ({ name }: AreaReference): boolean =>
    [name.fr, name.en].map(normalizeSearchText).includes(normalizedText);
  const areaSuggestions = (data?.items ?? []).map((area, index): Suggestion => ({
    path: getAreaPath(area),
    name: area.name[locale],
    description: [t(`kinds.${area.kind}`), area.department].filter(Boolean).join(' · '),
    icon: AREA_ICONS[area.kind],
    isNamed: index === 0 && isNamedArea(area),
  }));
  const readingPath = findReadingPath(readingParts);
  if (readingPath) {
    const { label: name, kind } = readingParts[0]!;
    const icon = AREA_ICONS[kind === 'town' ? 'town' : 'region'];
    const knownSuggestion = areaSuggestions.find(({ path }) => path === readingPath);
    const suggestion = knownSuggestion ?? { path: readingPath, name, icon, description: '' };
    areaSuggestions.unshift({ ...suggestion, isNamed: true });
  }
  const [firstArea, ...otherAreas] = areaSuggestions
    .filter(({ path }, index) => index === 0 || path !== readingPath)
    .map((suggestion, index) => ({ ...suggestion, isNamed: suggestion.isNamed && index === 0 }));

  const placeSuggestions = places
    .filter(({ name }) => findNameMatch(name, text) >= 0)
    .slice(0, PLACE_SUGGESTION_COUNT)
    .map(({ id, name, category, department }) => ({
      path: `/place/${id}`,
      name,
      description: [t(`common:category.${category}`), department].filter(Boolean).join(' · '),
      icon: CATEGORY_ICONS[category],
    }));
  // The best area and the best place are both visible without scrolling.
  return [
    firstArea ?? [],
    placeSuggestions.slice(0, 1),
    otherAreas,
    placeSuggestions.slice(1),
  ].flat();
}
