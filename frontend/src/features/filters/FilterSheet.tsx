import { CHILD_HIKE_MAX_DISTANCE_KM } from '@vadrouille/domain/places/child-suitability';
import type { Town } from '@vadrouille/domain/towns/town';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Sheet } from '@/components/ui/Sheet';
import { useFormatters } from '@/i18n/useFormatters';
import { usePreferences } from '@/services/preferences';

import { AreaFilters } from './AreaFilters';
import { DayFilter } from './DayFilter';
import { clearSheetFilters, selectTown, useFiltersStore } from './filtersStore';
import { HikeFilters } from './HikeFilters';
import { MonthFilter } from './MonthFilter';
import { RADIUS_OPTIONS } from './radiusOptions';
import { SwitchFilter } from './SwitchFilter';
import { TownSearch } from './TownSearch';
import type { FilterSheetState } from './useFilterSheet';
import { VisitFilters } from './VisitFilters';

/** Each choice applies at once, so closing the sheet never discards one. */
export function FilterSheet({ state }: { state: FilterSheetState }): ReactElement {
  const { t } = useTranslation(['filters', 'location']);
  const { formatDistance } = useFormatters();
  const { townRadiusKm } = RADIUS_OPTIONS[usePreferences().units];
  const hasOnlyHikes = useFiltersStore(({ categories }) => categories.join() === 'trail');

  function handleTownSelect(town: Town): void {
    selectTown(town, townRadiusKm);
    state.closePage();
  }

  if (state.page === 'town') {
    return (
      <Sheet
        isFullHeight
        visible={state.isVisible}
        title={t('location:chooseTown')}
        onClose={state.closePage}
      >
        <TownSearch onSelect={handleTownSelect} />
      </Sheet>
    );
  }
  return (
    <Sheet
      visible={state.isVisible}
      title={t('title')}
      onClose={state.closePage}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('reset')} onPress={clearSheetFilters} />
          <Button label={t('showPlaces')} onPress={state.closePage} />
        </ButtonRow>
      }
    >
      {hasOnlyHikes && <HikeFilters />}
      <DayFilter />
      <SwitchFilter
        filterName="withChildren"
        label={t('children.label')}
        hint={t('children.hint', { distance: formatDistance(CHILD_HIKE_MAX_DISTANCE_KM) })}
      />
      <SwitchFilter
        filterName="lesserKnown"
        label={t('lesserKnown.label')}
        hint={t('lesserKnown.hint')}
      />
      <VisitFilters />
      <AreaFilters onChooseTown={state.openTownSearch} />
      {!hasOnlyHikes && <HikeFilters />}
      <MonthFilter />
    </Sheet>
  );
}
